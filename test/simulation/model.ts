import { parseRouteId } from '@diario/core/api/route';

/** The fields that the actions write. */
const FIELDS_BY_TABLE = {
  profiles: ['displayName', 'weeklyGoal'],
  checkins: ['note', 'durationMin', 'localDate', 'visibility'],
  techniques: ['name', 'description', 'visibility'],
  notes: ['text', 'techniqueId'],
  gradings: ['belt', 'degree'],
};

function formatRows(rows) {
  const formatRow = (row) => [row.id, ...FIELDS_BY_TABLE[row.table].map((field) => row[field])];
  return rows.map(formatRow).sort().join('\n');
}

function listRows(tables) {
  return Object.keys(FIELDS_BY_TABLE).flatMap((table) =>
    [...tables[table].values()].map((row) => ({ ...row, table })),
  );
}

/** `tables` holds a Map or an array for each table. */
export function formatTables(tables) {
  return formatRows(listRows(tables));
}

/** What the committed writes should have made of the student's data. It shares no product rule. */
export class Model {
  rows;
  /** The formatted rows at the start and after each commit. */
  states;
  markedDates = new Set();
  /** By post id: the row that the post shows, and the row's `shareCount` when it was posted. */
  posts = new Map();

  constructor(
    readonly userId,
    tables,
  ) {
    this.rows = new Map(listRows(tables).map((row) => [row.id, { ...row, shareCount: 0 }]));
    this.states = [formatTables(tables)];
  }

  registerPost({ id, refId }) {
    this.posts.set(id, { refId, shareCount: this.rows.get(refId)?.shareCount });
  }

  applyWrite({ routeId, input }) {
    const { method, path } = parseRouteId(routeId);
    const table = path.split('/')[1];
    if (table === 'marks' && method === 'POST') this.markedDates.add(input.localDate);
    else if (table === 'marks') this.markedDates.delete(input.localDate);
    else if (table === 'posts') this.deletePost(input.id);
    else if (method === 'POST') this.rows.set(input.id, { ...input, table, shareCount: 0 });
    else if (method === 'PATCH') this.updateRow(input.id ?? this.userId, input);
    else this.deleteRow(input.id);
    this.states.push(formatRows([...this.rows.values()]));
  }

  private updateRow(id, changes) {
    const row = this.rows.get(id);
    if (!row) return;
    if (row.visibility === 'private' && changes.visibility === 'academy') row.shareCount += 1;
    Object.assign(row, changes);
  }

  private deleteRow(id) {
    for (const row of this.rows.values()) {
      if (row.id === id || row.techniqueId === id) this.rows.delete(row.id);
    }
  }

  private deletePost(id) {
    const { refId, shareCount } = this.posts.get(id);
    const row = this.rows.get(refId);
    if (row && row.shareCount === shareCount) row.visibility = 'private';
  }
}
