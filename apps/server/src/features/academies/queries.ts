import { randomInt } from 'node:crypto';
import type { Academy, academyRoutes, AcademySummary } from '@diario/core/api/academies';
import { createConflictError, createNotFoundError } from '@diario/core/api/errors';
import type { InputOf, Page } from '@diario/core/api/route';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '@diario/core/rules/invite-codes';
import { normalizeForSearch, parseSearchTerms } from '@diario/core/rules/search';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import { enforceAcademyLimit } from '../memberships/limits';
import type { DiaryTransaction } from '../sync/diary-transaction';

const SEARCH_PAGE_SIZE = 50;
const SUMMARY_COLUMNS = ['id', 'name', 'city', 'disciplines'] as const;
const COLUMNS = [...SUMMARY_COLUMNS, 'timeZone', 'inviteCode', 'ownerId', 'createdAt'] as const;

export function generateInviteCode(): string {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

function buildSearchText({ name, city }: Pick<Academy, 'name' | 'city'>): string {
  return `${normalizeForSearch(name)} ${normalizeForSearch(city)}`;
}

function selectAcademy(db: Database, id: string) {
  return db.selectFrom('academies').select(COLUMNS).where('id', '=', id);
}

/** A repeated id returns the stored academy to its owner, and throws 409 for anyone else. */
export async function createAcademy(
  { db, diary: { userId, savedAt } }: DiaryTransaction,
  input: InputOf<typeof academyRoutes.create>,
): Promise<Academy> {
  const stored = await selectAcademy(db, input.id).executeTakeFirst();
  if (stored && stored.ownerId !== userId) throw createConflictError();
  if (stored) return stored;

  const academy = {
    ...input,
    inviteCode: generateInviteCode(),
    ownerId: userId,
    createdAt: savedAt,
  };
  await db
    .insertInto('academies')
    .values({ ...academy, searchText: buildSearchText(academy) })
    .execute();
  await db
    .insertInto('memberships')
    .values({
      id: crypto.randomUUID(),
      academyId: academy.id,
      userId,
      role: 'owner',
      status: 'active',
      joinedAt: savedAt,
    })
    .execute();
  await enforceAcademyLimit(db, userId);
  return academy;
}

/** Call with the academy locked. */
export async function updateAcademy(
  db: Database,
  id: string,
  changes: Partial<Academy>,
): Promise<Academy> {
  const academy = { ...(await selectAcademy(db, id).executeTakeFirstOrThrow()), ...changes };
  await db
    .updateTable('academies')
    .set({ ...changes, searchText: buildSearchText(academy) })
    .where('id', '=', id)
    .execute();
  return academy;
}

/** The academy with that invite code comes first, then the names that start with `query`. */
export async function searchAcademies(
  db: Database,
  query: string,
  offset: number,
): Promise<Page<AcademySummary>> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return { items: [], next: null };
  const matchesCode = sql<boolean>`"inviteCode" = ${normalizeInviteCode(query)}`;
  const matchesTerms = sql<boolean>`not exists (
    select from unnest(${terms}::text[]) term where strpos("searchText", term) = 0)`;
  const rows = await db
    .selectFrom('academies')
    .select(SUMMARY_COLUMNS)
    .where((where) => where.or([matchesCode, matchesTerms]))
    .orderBy(matchesCode, 'desc')
    .orderBy(sql`starts_with("searchText", ${normalizeForSearch(query)})`, 'desc')
    .orderBy('searchText')
    .orderBy('id')
    .offset(offset)
    .limit(SEARCH_PAGE_SIZE + 1)
    .execute();
  return {
    items: rows.slice(0, SEARCH_PAGE_SIZE),
    next: rows.length > SEARCH_PAGE_SIZE ? String(offset + SEARCH_PAGE_SIZE) : null,
  };
}

export async function getAcademySummary(
  db: Database,
  filter: { id: string } | { inviteCode: string },
): Promise<AcademySummary> {
  const academy = await db
    .selectFrom('academies')
    .select(SUMMARY_COLUMNS)
    .where((where) => where.and(filter))
    .executeTakeFirst();
  if (academy) return academy;
  throw createNotFoundError(
    'inviteCode' in filter
      ? 'Este convite não vale mais ou o código está errado. Peça outro ao professor.'
      : 'Não encontramos essa academia.',
  );
}
