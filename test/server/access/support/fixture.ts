import { createAcademy } from '../../../support/academies';
import { createEmail, requestCode, signUp } from '../../../support/accounts';
import { requireSuccess } from '../../../support/api-client';
import {
  addConfirmedGrading,
  addLinkedCheckIn,
  addMark,
  addRosterEntry,
} from '../../../support/attendance';
import {
  buildDisciplineInput,
  buildGradingInput,
  buildNoteInput,
  buildTechniqueInput,
  TODAY,
} from '../../../support/inputs';
import { uploadMedia } from '../../../support/media-api';
import { createPortraitPhoto, readFixture } from '../../../support/media-files';
import { sendImport } from '../../../support/transfer';
import {
  connectBuddies,
  postAnnouncement,
  postCheckIn,
  postComment,
  postPraise,
  postTechnique,
  requestBuddy,
} from '../../../support/wall';

/** Every private field of `author` holds this text, and every shared one holds `SHARED_TEXT`. */
export const PRIVATE_TEXT = 'private-marker';
export const SHARED_TEXT = 'shared-marker';
export const PHOTO = await createPortraitPhoto();

export function buildCsv(note) {
  return `Data,Modalidade,Duração,Notas\n05/01/2026,Jiu-Jitsu,90,${note}\n`;
}

function createRow(user, path, fields) {
  return requireSuccess(user.post(path, { id: crypto.randomUUID(), ...fields }));
}

function buildTechniqueText(text) {
  return { name: text, position: text, tags: [text], description: text };
}

async function createAuthorDiary(server, academy, author, session) {
  const createTechnique = () =>
    createRow(author, '/techniques', buildTechniqueInput(buildTechniqueText(PRIVATE_TEXT)));
  const createNote = (techniqueId) => {
    const fields = { text: PRIVATE_TEXT, url: `https://example.com/${PRIVATE_TEXT}` };
    return createRow(author, '/notes', buildNoteInput(techniqueId, fields));
  };
  async function addMedia(techniqueId, kind, bytes) {
    const response = await uploadMedia(server.url, author, techniqueId, kind, bytes);
    return { id: response.id, techniqueId, path: (await requireSuccess(response)).path };
  }

  const discipline = await createRow(author, '/disciplines', buildDisciplineInput());
  await createRow(author, '/disciplines', buildDisciplineInput({ discipline: PRIVATE_TEXT }));
  const technique = await createTechnique();
  const trainedIds = [(await createTechnique()).id];
  const classFields = { sessionId: session.id, techniqueIds: trainedIds };
  const techniquePost = await postTechnique(author, academy, {
    ...buildTechniqueText(SHARED_TEXT),
    followUpIds: trainedIds,
    counterIds: trainedIds,
  });
  await createNote(techniquePost.refId);
  await createNote(trainedIds[0]);

  return {
    discipline,
    technique,
    trainedTechniqueId: trainedIds[0],
    techniquePost,
    note: await createNote(technique.id),
    privateVideo: await addMedia(technique.id, 'video', readFixture('video-30s.mp4')),
    sharedPhoto: await addMedia(techniquePost.refId, 'photo', PHOTO),
    pastImport: await requireSuccess(sendImport(server.url, author, buildCsv(PRIVATE_TEXT))),
    ownGrading: await createRow(author, '/gradings', buildGradingInput()),
    checkIn: await addLinkedCheckIn(academy, author, TODAY, { ...classFields, note: PRIVATE_TEXT }),
    checkInPost: await postCheckIn(author, academy, { ...classFields, note: SHARED_TEXT }),
  };
}

/** An academy with one row of every kind. `author` is the student whose rows the requests name. */
export async function createFixture(server) {
  const academy = await createAcademy(server);
  const otherAcademy = await createAcademy(server, { name: 'Outra Equipe' });
  const actors = {
    anonymous: server.anonymous,
    nonMember: await server.createUser(),
    pending: await academy.addMember('Paula', 'pending'),
    removed: await academy.addMember('Renato', 'removed'),
    otherOwner: otherAcademy.owner,
    author: await academy.addMember('Alice'),
    buddy: await academy.addMember('Bruno'),
    // API clients may skip onboarding, so these two have no profile and no discipline.
    student: await academy.addMember(null),
    instructor: await academy.addMember(null, 'instructor'),
    owner: academy.owner,
  };
  const { author, buddy, student, instructor } = actors;
  const session = await academy.addSession();
  const diary = await createAuthorDiary(server, academy, author, session);
  const announcement = await postAnnouncement(academy, { pinned: true });
  const taughtTechnique = await createRow(instructor, '/techniques', buildTechniqueInput());
  const lesson = { sessionId: session.id, localDate: TODAY, techniqueId: taughtTechnique.id };
  const buddyPair = await connectBuddies(author, buddy);
  await createRow(author, `/techniques/${diary.techniquePost.refId}/copies`, {
    toUserId: buddy.id,
  });
  const email = createEmail();

  return {
    ...diary,
    actors,
    academy,
    otherAcademy,
    session,
    announcement,
    buddyPair,
    buddyRequest: await requireSuccess(requestBuddy(student, author)),
    praise: await postPraise(academy, author),
    comment: await postComment(author, announcement),
    report: await createRow(student, '/reports', { postId: diary.checkInPost.id, reason: 'spam' }),
    lesson: { ...lesson, id: (await createRow(instructor, '/lessons', lesson)).id },
    mark: await addMark(academy, session, author),
    confirmedGrading: await addConfirmedGrading(academy, author, { postToWall: true }),
    rosterEntry: await addRosterEntry(academy, 'Davi', { gradedOn: TODAY }),
    passwordAccount: await signUp(server),
    mailedCode: { email, code: await requestCode(server, email) },
    idToken: await server.issuer.signIdToken(createEmail('gmail.com')),
  };
}
