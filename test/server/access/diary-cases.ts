import { createEmail, PASSWORD } from '../../support/accounts';
import {
  buildCheckInInput,
  buildDisciplineInput,
  buildGradingInput,
  buildNoteInput,
  buildTechniqueInput,
} from '../../support/inputs';
import { buildCsv, PHOTO } from './support/fixture';
import {
  ACCOUNTS,
  allowOnly,
  AUTHOR_ID_ONLY,
  AUTHOR_ONLY,
  MEMBERS,
  PUBLIC,
  SIGNED_IN,
} from './support/outcomes';

const PROFILE = { displayName: 'Nome novo', weeklyGoal: 4 };

export function listAccountCases({ mailedCode, passwordAccount, idToken }) {
  const nonOwners = ACCOUNTS.filter((name) => !['owner', 'otherOwner'].includes(name));
  return [
    ['GET /health', PUBLIC],
    ['GET /.well-known/apple-app-site-association', PUBLIC],
    ['GET /.well-known/assetlinks.json', PUBLIC],
    ['GET /auth/config', PUBLIC],
    ['POST /auth/code', PUBLIC, { email: createEmail() }],
    ['POST /auth/password', PUBLIC, { ...mailedCode, password: PASSWORD }],
    ['POST /auth/login', PUBLIC, { email: passwordAccount.email, password: PASSWORD }],
    ['POST /auth/google', PUBLIC, { idToken }],
    ['POST /auth/refresh', SIGNED_IN],
    ['POST /auth/logout', SIGNED_IN],
    ['POST /auth/revoke', PUBLIC, { revocationToken: passwordAccount.revocationToken }],
    ['GET /account', SIGNED_IN],
    ['DELETE /account', allowOnly(nonOwners, 409)],
    ['PUT /profile', SIGNED_IN, PROFILE],
    ['PATCH /profile', SIGNED_IN, PROFILE],
  ];
}

export function listDiaryCases({ discipline, ownGrading, checkIn, technique, note }) {
  return [
    ['GET /sync', SIGNED_IN, { cursor: '' }],
    ['POST /disciplines', SIGNED_IN, buildDisciplineInput()],
    ['POST /disciplines', AUTHOR_ID_ONLY, buildDisciplineInput({ id: discipline.id })],
    ['PATCH /disciplines/:id', AUTHOR_ONLY, { id: discipline.id, currentDegree: 2 }],
    ['DELETE /disciplines/:id', AUTHOR_ONLY, { id: discipline.id }],
    ['POST /gradings', SIGNED_IN, buildGradingInput()],
    ['POST /gradings', AUTHOR_ID_ONLY, buildGradingInput({ id: ownGrading.id })],
    ['PATCH /gradings/:id', AUTHOR_ONLY, { id: ownGrading.id, degree: 2 }],
    ['DELETE /gradings/:id', AUTHOR_ONLY, { id: ownGrading.id }],
    ['POST /checkins', SIGNED_IN, buildCheckInInput()],
    ['POST /checkins', AUTHOR_ID_ONLY, buildCheckInInput({ id: checkIn.id })],
    ['PATCH /checkins/:id', AUTHOR_ONLY, { id: checkIn.id, durationMin: 90 }],
    ['DELETE /checkins/:id', AUTHOR_ONLY, { id: checkIn.id }],
    ['POST /techniques', SIGNED_IN, buildTechniqueInput()],
    ['POST /techniques', AUTHOR_ID_ONLY, buildTechniqueInput({ id: technique.id })],
    ['PATCH /techniques/:id', AUTHOR_ONLY, { id: technique.id, type: 'sweep' }],
    ['DELETE /techniques/:id', AUTHOR_ONLY, { id: technique.id }],
    ['POST /notes', AUTHOR_ONLY, buildNoteInput(technique.id)],
    ['PATCH /notes/:id', AUTHOR_ONLY, { id: note.id, kind: 'class' }],
    ['DELETE /notes/:id', AUTHOR_ONLY, { id: note.id }],
  ];
}

export function listMediaCases({ privateVideo, sharedPhoto }) {
  const { path, ...videoKey } = privateVideo;
  const { techniqueId } = sharedPhoto;
  const newKey = { techniqueId, id: crypto.randomUUID() };
  const upload = { file: PHOTO, headers: { kind: 'photo', sizebytes: PHOTO.length } };
  const wallViewers = allowOnly(MEMBERS, 404);
  return [
    ['PUT /media/:techniqueId/:id', allowOnly(['author']), newKey, upload],
    ['PUT /media/:techniqueId/:id/poster', allowOnly(['author']), videoKey, { file: PHOTO }],
    ['DELETE /media/:techniqueId/:id', AUTHOR_ONLY, videoKey],
    ['GET /media/:techniqueId/delivery', allowOnly(['author']), { techniqueId }],
    ['GET /media', AUTHOR_ONLY, { path }],
    ['GET /media', AUTHOR_ONLY, { path }, { signedPath: path }],
    ['GET /media', wallViewers, { path: sharedPhoto.path }],
    ['GET /media', wallViewers, { path: sharedPhoto.path }, { signedPath: sharedPhoto.path }],
    ['GET /media/address', AUTHOR_ONLY, { path }],
    ['GET /media/address', wallViewers, { path: sharedPhoto.path }],
  ];
}

export function listTransferCases({ pastImport }) {
  const upload = { file: buildCsv('Rola leve') };
  return [
    ['POST /imports', SIGNED_IN, { timeZone: '', discipline: '', dryRun: '' }, upload],
    ['GET /imports', SIGNED_IN],
    ['DELETE /imports/:id', AUTHOR_ONLY, { id: pastImport.id }],
    ['GET /export', SIGNED_IN],
    ['GET /export', SIGNED_IN, {}, { signedPath: '/export' }],
    ['GET /export/signature', SIGNED_IN],
  ];
}

export function listRecoveryCases({
  actors,
  discipline,
  ownGrading,
  confirmedGrading,
  checkIn,
  technique,
  note,
}) {
  const editTimes = { displayName: 1, baselineBelt: 1, degree: 1, name: 1, text: 1, localDate: 1 };
  return [
    ['POST /sync/cancellations', SIGNED_IN, { key: crypto.randomUUID() }],
    ['PUT /sync/profiles/:id', SIGNED_IN, { ...PROFILE, id: actors.author.id, editTimes }],
    ['PUT /sync/disciplines/:id', AUTHOR_ID_ONLY, { ...discipline, editTimes }],
    ['PUT /sync/gradings/:id', AUTHOR_ID_ONLY, { ...ownGrading, editTimes }],
    ['PUT /sync/gradings/:id', AUTHOR_ID_ONLY, confirmedGrading],
    ['PUT /sync/checkins/:id', AUTHOR_ID_ONLY, { ...checkIn, editTimes }],
    ['PUT /sync/techniques/:id', AUTHOR_ID_ONLY, { ...technique, editTimes }],
    ['PUT /sync/notes/:id', AUTHOR_ONLY, { ...note, editTimes }],
    ['DELETE /sync/:table/:id', SIGNED_IN, { table: 'techniques', id: technique.id }],
  ];
}
