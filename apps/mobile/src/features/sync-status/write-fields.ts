import { formatDate, formatDuration } from '@diario/core/rules/format';
import type { QueuedWrite } from '@diario/core/sync/queued-write';

export interface WriteField {
  name: string;
  label: string;
  kind: 'line' | 'paragraph' | 'date' | 'duration';
  value: string;
}

/** The input fields that users fill in. Every route names them alike. */
const FIELDS: Omit<WriteField, 'value'>[] = [
  { name: 'displayName', label: 'Nome', kind: 'line' },
  { name: 'name', label: 'Nome', kind: 'line' },
  { name: 'discipline', label: 'Modalidade', kind: 'line' },
  { name: 'position', label: 'Posição', kind: 'line' },
  { name: 'belt', label: 'Graduação', kind: 'line' },
  { name: 'durationMin', label: 'Duração em minutos', kind: 'duration' },
  { name: 'localDate', label: 'Data', kind: 'date' },
  { name: 'date', label: 'Data', kind: 'date' },
  { name: 'description', label: 'Descrição', kind: 'paragraph' },
  { name: 'note', label: 'Anotação', kind: 'paragraph' },
  { name: 'text', label: 'Texto', kind: 'paragraph' },
  { name: 'url', label: 'Link', kind: 'line' },
];

export function listWriteFields({ input }: QueuedWrite): WriteField[] {
  const valuesByName = new Map<string, unknown>(Object.entries(input));
  return FIELDS.flatMap((field) => {
    const value = valuesByName.get(field.name);
    return typeof value === 'string' || typeof value === 'number'
      ? { ...field, value: String(value) }
      : [];
  });
}

function formatFieldValue({ kind, value }: WriteField): string {
  if (kind === 'date') return formatDate(value);
  return kind === 'duration' && Number(value) > 0 ? formatDuration(Number(value)) : value;
}

/** A line for the subject, one for the short fields and tags, then each long text. */
export function formatWriteContent(write: QueuedWrite): string {
  const fields = listWriteFields(write);
  const tags =
    'tags' in write.input && Array.isArray(write.input.tags) ? write.input.tags.map(String) : [];
  const shortValues = fields.filter(({ kind }) => kind !== 'paragraph').map(formatFieldValue);
  const paragraphs = fields.filter(({ kind }) => kind === 'paragraph').map(formatFieldValue);
  const lines = [write.subject, [...shortValues, ...tags].join(' · '), ...paragraphs];
  return lines.filter(Boolean).join('\n');
}
