import { buildTechniqueInput, TODAY } from '../../support/inputs';
import { buildCommentInput, buildPostInput } from '../../support/wall';
import {
  allowOnly,
  AUTHOR_ONLY,
  AUTHOR_OR_STAFF,
  MEMBERS,
  MEMBERS_ONLY,
  SIGNED_IN,
  STAFF_ONLY,
} from './support/outcomes';

const NEW_ID = crypto.randomUUID();

export function listWallCases(fixture) {
  const { academy, actors, announcement, checkInPost, techniquePost, praise, comment, lesson } =
    fixture;
  const academyId = academy.id;
  const praiseInput = buildPostInput(academy, { kind: 'praise', targetUserId: actors.student.id });
  return [
    ['GET /posts', MEMBERS_ONLY, { academyId, after: '' }],
    ['GET /wall', MEMBERS_ONLY, { academyId }],
    ['GET /wall', MEMBERS_ONLY, { academyId, filter: 'buddies' }],
    ['GET /wall/checkins', MEMBERS_ONLY, { academyId, localDate: TODAY }],
    ['GET /posts/:id', MEMBERS_ONLY, { id: techniquePost.id }],
    ['POST /posts', STAFF_ONLY, buildPostInput(academy)],
    ['POST /posts', STAFF_ONLY, praiseInput],
    ['POST /techniques', MEMBERS_ONLY, buildTechniqueInput({ visibility: 'academy', academyId })],
    ['PATCH /posts/:id', STAFF_ONLY, { id: announcement.id, pinned: false }],
    ['DELETE /posts/:id', STAFF_ONLY, { id: announcement.id }],
    ['DELETE /posts/:id', AUTHOR_OR_STAFF, { id: checkInPost.id }],
    ['DELETE /posts/:id', AUTHOR_OR_STAFF, { id: praise.id }],
    ['DELETE /posts/:id/mention', MEMBERS_ONLY, { id: praise.id }],
    ['GET /comments', MEMBERS_ONLY, { postId: announcement.id }],
    ['POST /comments', MEMBERS_ONLY, buildCommentInput(checkInPost)],
    ['DELETE /comments/:id', AUTHOR_OR_STAFF, { id: comment.id }],
    ['GET /announcements/unread', SIGNED_IN],
    ['DELETE /announcements/unread/:postId', SIGNED_IN, { postId: announcement.id }],
    ['GET /lessons', SIGNED_IN, { localDate: TODAY }],
    ['POST /lessons', allowOnly(['instructor'], 403, { owner: 404 }), { ...lesson, id: NEW_ID }],
    ['DELETE /lessons/:id', STAFF_ONLY, { id: lesson.id }],
    ['GET /reports', STAFF_ONLY, { academyId }],
    ['POST /reports', MEMBERS_ONLY, { id: NEW_ID, postId: praise.id, reason: 'spam' }],
    ['DELETE /reports/:id', STAFF_ONLY, { id: fixture.report.id }],
  ];
}

export function listBuddyCases({ actors, buddyPair, buddyRequest, technique, techniquePost }) {
  const { buddy, student, removed, owner } = actors;
  const otherMembers = MEMBERS.filter((name) => name !== 'owner');
  const buildCopyCase = (outcomes, techniqueId, recipient) => [
    'POST /techniques/:techniqueId/copies',
    outcomes,
    { id: NEW_ID, techniqueId, toUserId: recipient.id },
  ];
  const allowCopiers = (names) => allowOnly(names, 404, { author: 403 });
  return [
    ['GET /buddies', SIGNED_IN],
    [
      'POST /buddies',
      allowOnly(otherMembers, 403, { owner: 422 }),
      { id: NEW_ID, addresseeId: owner.id },
    ],
    [
      'PATCH /buddies/:id',
      allowOnly(['author'], 404, { student: 403 }),
      { id: buddyRequest.id, status: 'accepted' },
    ],
    ['DELETE /buddies/:id', allowOnly(['author', 'buddy'], 404), { id: buddyPair.id }],
    ['GET /blocks', SIGNED_IN],
    ['POST /blocks', allowOnly(otherMembers, 404, { owner: 422 }), { userId: owner.id }],
    ['DELETE /blocks/:userId', SIGNED_IN, { userId: owner.id }],
    buildCopyCase(AUTHOR_ONLY, technique.id, buddy),
    buildCopyCase(allowCopiers([]), technique.id, student),
    buildCopyCase(allowCopiers(['student']), techniquePost.refId, student),
    buildCopyCase(allowCopiers([]), techniquePost.refId, removed),
  ];
}
