import { buddyRoutes, copyRoutes } from '@diario/core/api/buddies';
import { commentRoutes } from '@diario/core/api/comments';
import { lessonRoutes } from '@diario/core/api/lessons';
import { reportRoutes } from '@diario/core/api/moderation';
import { postRoutes } from '@diario/core/api/posts';
import { techniqueRoutes } from '@diario/core/api/techniques';
import type { Session } from '@diario/core/api/timetable';
import { listClassesOn } from '@diario/core/rules/timetable';
import { JIU_JITSU, type SampleContext, type SamplePeople } from './context';
import { addTechnique } from './library';
import type { SampleUser } from './sample-server';
import { toInstant } from './timeline';

type WallContext = SampleContext & SamplePeople;

function addComment(author: SampleUser, postId: string, text: string) {
  return author.createItem(commentRoutes.create, { postId, text });
}

async function addPinnedAnnouncement({ instructor, academyId, classmates }: WallContext) {
  const { id } = await instructor.createItem(postRoutes.create, {
    academyId,
    kind: 'announcement',
    text: 'Seminário de meia-guarda no sábado da semana que vem, às 14h. Aberto a todas as faixas. Tragam kimono e água.',
    pinned: true,
  });
  await addComment(classmates[1], id, 'Pode levar convidado de outra academia?');
  await addComment(instructor, id, 'Pode, sim. É só avisar na recepção.');
}

async function addReportedComment({ owner, academyId, classmates }: WallContext) {
  const { id: postId } = await owner.createItem(postRoutes.create, {
    academyId,
    kind: 'announcement',
    text: 'O tatame novo chegou! Lembrem-se: chinelo fora dele, unhas curtas e kimono limpo.',
  });
  await addComment(classmates[3], postId, 'Ficou ótimo. Meus joelhos agradecem.');
  const comment = await addComment(
    classmates[2],
    postId,
    'Vendo suplementos com desconto, me chamem!',
  );
  await classmates[4].createItem(reportRoutes.create, {
    postId,
    commentId: comment.id,
    reason: 'spam',
  });
}

async function addPraise({ instructor, owner, academyId, classmates }: WallContext) {
  const { id } = await instructor.createItem(postRoutes.create, {
    academyId,
    kind: 'praise',
    targetUserId: classmates[5].id,
    text: 'Chega cedo, ajuda quem está começando e a guarda melhorou demais. Parabéns!',
  });
  await addComment(owner, id, 'Merecido!');
  await addComment(classmates[5], id, 'Obrigada, professora. Oss!');
}

/** Three buddies, one request received and one request sent. */
async function addBuddies({ owner, classmates }: WallContext) {
  for (const classmate of classmates.slice(0, 3)) {
    const { id } = await owner.createItem(buddyRoutes.create, { addresseeId: classmate.id });
    await classmate.callRoute(buddyRoutes.update, { id, status: 'accepted' });
  }
  await classmates[3].createItem(buddyRoutes.create, { addresseeId: owner.id });
  await owner.createItem(buddyRoutes.create, { addresseeId: classmates[4].id });
}

async function shareBuddyTechnique({ owner, academyId, classmates: [buddy] }: WallContext) {
  const { id } = await addTechnique(buddy, {
    name: 'Raspagem pêndulo',
    discipline: JIU_JITSU,
    type: 'sweep',
    position: 'Guarda fechada',
    description: 'Prendo a manga, abraço a perna do outro lado e uso o balanço da minha perna.',
    pose: 'guard',
  });
  await buddy.callRoute(techniqueRoutes.update, { id, academyId, visibility: 'academy' });
  await buddy.createItem(copyRoutes.create, { techniqueId: id, toUserId: owner.id });
}

/** The lesson belongs to the latest Jiu-Jitsu class that has started. */
function scheduleLesson({ instructor, classmates, timeline }: WallContext, sessions: Session[]) {
  const [{ id: sessionId, localDate, startTime }] = [0, 1, 2]
    .flatMap((daysAgo) => listClassesOn(sessions, timeline.getDate(daysAgo)).reverse())
    .filter((candidate) => candidate.discipline === JIU_JITSU)
    .filter((candidate) => toInstant(candidate.localDate, candidate.startTime) <= timeline.endTime);

  timeline.scheduleAtTime(toInstant(localDate, startTime), async () => {
    const { id: techniqueId } = await addTechnique(instructor, {
      name: 'Pegada de costas a partir da montada',
      discipline: JIU_JITSU,
      position: 'Montada',
      description:
        'Deixe o colega virar. Joelho atrás da cabeça, cinto de segurança e só então os ganchos.',
      pose: 'mount',
    });
    const lesson = await instructor.createItem(lessonRoutes.create, {
      sessionId,
      localDate,
      techniqueId,
    });
    await addComment(classmates[0], lesson.postId, 'O detalhe do joelho mudou tudo.');
  });
}

export function scheduleWall(context: WallContext, sessions: Session[]): void {
  const { timeline } = context;
  timeline.scheduleOnDay(12, () => addBuddies(context));
  timeline.scheduleOnDay(6, () => addReportedComment(context));
  timeline.scheduleOnDay(3, () => shareBuddyTechnique(context));
  timeline.scheduleOnDay(2, () => addPraise(context));
  timeline.scheduleOnDay(1, () => addPinnedAnnouncement(context));
  scheduleLesson(context, sessions);
}
