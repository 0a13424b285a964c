import { expect, test } from 'vitest';
import { requireSuccess } from '../../support/api-client';
import { addLinkedCheckIn } from '../../support/attendance';
import { buildNoteInput, TODAY } from '../../support/inputs';
import { unpackZip } from '../../support/transfer';
import { postAnnouncement, postCheckIn, postComment, postPraise } from '../../support/wall';
import { subscribeToWall } from '../../support/wall-socket';
import { PRIVATE_TEXT, SHARED_TEXT } from './support/fixture';
import { EVERYONE, MEMBERS, STAFF } from './support/outcomes';
import { setUpAccessSuite } from './support/suite';

const { server, fixture, cases, buildCaseRequest, sendRequest } = await setUpAccessSuite();
const { academy, actors, checkInPost, techniquePost, trainedTechniqueId } = fixture;
const { author } = actors;

/** The headers and the body. A ZIP, such as a spreadsheet or an export, is unpacked. */
async function readReplyText({ headers, body }) {
  const isZip = body.toString('latin1', 0, 2) === 'PK';
  const files = isZip ? Object.values(await unpackZip(body)) : [];
  return [JSON.stringify(headers), body, ...files].join('\n');
}

async function collectReplies() {
  const replies = [];
  for (const accessCase of cases) {
    for (const actorName of EVERYONE) {
      const reply = await sendRequest(buildCaseRequest(accessCase, actorName));
      replies.push({ actorName, source: accessCase.routeId, text: await readReplyText(reply) });
    }
  }
  return replies;
}

/** Private changes, changes to shared rows, and rows that turn private as they are edited. */
async function changeAuthorDiary() {
  const techniqueIds = [trainedTechniqueId];
  const checkInPath = `/checkins/${checkInPost.refId}`;
  const techniquePath = `/techniques/${techniquePost.refId}`;
  await addLinkedCheckIn(academy, author, TODAY, { note: PRIVATE_TEXT, techniqueIds });
  await postComment(
    author,
    await postCheckIn(author, academy, { note: SHARED_TEXT, techniqueIds }),
  );
  await postPraise(academy, author);
  await requireSuccess(
    author.post('/notes', buildNoteInput(techniquePost.refId, { text: PRIVATE_TEXT })),
  );
  await requireSuccess(author.patch(`/checkins/${fixture.checkIn.id}`, { durationMin: 90 }));
  await requireSuccess(author.patch(techniquePath, { type: 'sweep' }));
  await requireSuccess(author.patch(checkInPath, { visibility: 'private', note: PRIVATE_TEXT }));
  await requireSuccess(author.patch(techniquePath, { visibility: 'private', name: PRIVATE_TEXT }));
}

async function collectSocketMessages() {
  const connections = await Promise.all(
    MEMBERS.map((name) => subscribeToWall(server, actors[name], academy)),
  );
  await changeAuthorDiary();
  const lastPost = await postAnnouncement(academy);

  const messages = [];
  for (const [index, actorName] of MEMBERS.entries()) {
    let message;
    do {
      message = await connections[index].readMessage();
      messages.push({ actorName, source: 'socket', text: JSON.stringify(message) });
    } while (message.id !== lastPost.id);
  }
  return messages;
}

const replies = await collectReplies();
const socketMessages = await collectSocketMessages();

function expectRecipients(deliveries, marker, expectedActorNames) {
  const matches = deliveries.filter((delivery) => delivery.text.includes(marker));
  const leaks = matches.filter(({ actorName }) => !expectedActorNames.includes(actorName));
  expect(leaks).toEqual([]);
  expect(new Set(matches.map(({ actorName }) => actorName))).toEqual(new Set(expectedActorNames));
}

test.each([
  ['the text of private check-ins, techniques, notes and disciplines', PRIVATE_TEXT, ['author']],
  ['a technique that was trained or linked', trainedTechniqueId, ['author']],
  ['the id of a private check-in', fixture.checkIn.id, ['author']],
  ['the path of a private video', fixture.privateVideo.path, ['author']],
  ["a student's e-mail address", author.email, ['author']],
  ["an applicant's e-mail address", actors.pending.email, ['pending']],
  ["the owner's e-mail address", actors.owner.email, ['owner']],
  ['the invite code', academy.inviteCode, STAFF],
  ['a roster entry', fixture.rosterEntry.id, STAFF],
  ['an announcement', fixture.announcement.id, MEMBERS],
  ['a class', fixture.session.id, MEMBERS],
  ['shared text', SHARED_TEXT, MEMBERS],
])('%s reaches only those who may see it', (_name, marker, expectedActorNames) => {
  expectRecipients([...replies, ...socketMessages], marker, expectedActorNames);
});

test('the scanned socket messages carry shared text', () => {
  expectRecipients(socketMessages, SHARED_TEXT, MEMBERS);
});
