import type { CheckInDay, Post, PostGrading } from '../api/posts';
import type { Person } from '../api/profile';
import { formatRank } from './belts';
import { countDaysBetween, type LocalDate } from './dates';
import { formatCount, formatDate, formatDuration, formatRelativeDate } from './format';

/** The people whom praise or a grading post names, each once. */
export function listMentionedPeople({ target, gradings }: Post): Person[] {
  const people = target ? [target] : (gradings ?? []).map((grading) => grading.person);
  return [...new Map(people.map((person) => [person.userId, person])).values()];
}

/** For use in a sentence: "hoje", "ontem", "em 15/12", "em 15/12/2025". */
export function formatWallDate(date: LocalDate, today: LocalDate): string {
  if (Math.abs(countDaysBetween(date, today)) <= 1) {
    return formatRelativeDate(date, today).toLowerCase();
  }
  return `em ${formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dd/MM' : undefined)}`;
}

/** "8 treinaram hoje", "Ana Costa treinou ontem" */
export function formatCheckInDay(day: CheckInDay, today: LocalDate): string {
  const subject =
    day.personCount === 1
      ? `${day.people[0]?.displayName} treinou`
      : `${day.personCount} treinaram`;
  return `${subject} ${formatWallDate(day.localDate, today)}`;
}

/** "Jiu-Jitsu · 1h30" */
export function formatPostCheckIn({ discipline, durationMin }: NonNullable<Post['checkIn']>) {
  return `${discipline} · ${formatDuration(durationMin)}`;
}

/** "Jiu-Jitsu · Azul · 2 graus" */
export function formatPostGrading(grading: PostGrading): string {
  return `${grading.discipline} · ${formatRank(grading.discipline, grading)}`;
}

/** Whose name heads the card: the one person whom the post names, or else its author. */
export function getPostSubject(post: Post): Person {
  const [person, ...others] = listMentionedPeople(post);
  return person && others.length === 0 ? person : post.author;
}

export function formatTechniqueKind(lesson?: Post['lesson']): string {
  return lesson ? `Técnica da aula · ${lesson.startTime}` : 'Técnica';
}

export function formatGradingKind(personCount: number): string {
  return personCount > 1 ? `Graduou ${formatCount(personCount, 'aluno')}` : 'Nova graduação';
}

function formatPostKind(post: Post): string {
  const { kind, author, checkIn, lesson } = post;
  if (checkIn) return formatPostCheckIn(checkIn);
  if (kind === 'technique') return formatTechniqueKind(lesson);
  if (kind === 'praise') return `Elogio de ${author.displayName}`;
  if (kind === 'announcement') return 'Aviso';
  return formatGradingKind(listMentionedPeople(post).length);
}

/** The line under the subject's name. */
export function formatPostCaption(post: Post, today: LocalDate): string {
  const date = post.lesson?.localDate ?? post.gradings?.[0]?.date ?? post.localDate;
  return `${formatPostKind(post)} · ${formatWallDate(date, today)}`;
}

/** The text for the system share sheet. */
export function formatAnnouncement(academyName: string, text: string): string {
  return `Aviso · ${academyName}\n\n${text}`;
}
