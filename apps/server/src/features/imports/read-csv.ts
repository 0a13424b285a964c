import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { createRuleError } from '@diario/core/api/errors';
import { countKnownTitles } from '@diario/core/rules/import/column-titles';
import { MAX_COLUMN_COUNT } from '@diario/core/rules/import/limits';
import { hasDateCell, HEADER_SEARCH_ROW_COUNT } from '@diario/core/rules/import/find-table';
import type { Sheet, SheetRow } from '@diario/core/rules/import/table';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { createUnsupportedFileError } from './problems';
import { appendRow } from './sheet-builder';

const ENCODINGS = ['UTF-8', 'windows-1252', 'UTF-16LE', 'UTF-16BE'];
const DELIMITERS = [';', ',', '\t', '|'];
const DELIMITER_DECLARATION = /^"?sep=([^"\n])/i;
const CHUNK_LENGTH = 64 * 1024;
/** Papa parses an unfinished row again with each chunk, so its length needs a limit. */
const MAX_ROW_LENGTH = 16 * CHUNK_LENGTH;

/** The chunk at `offset` with LF line endings. A CRLF across two chunks belongs to the first. */
function readChunk(text: string, offset: number): string {
  const start = text[offset - 1] === '\r' && text[offset] === '\n' ? offset + 1 : offset;
  return text.slice(start, offset + CHUNK_LENGTH).replace(/\r\n?/g, '\n');
}

/** Papa's own guess compares row widths, which title rows and commas in notes mislead. */
function detectDelimiter(text: string): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    const options = { delimiter, preview: HEADER_SEARCH_ROW_COUNT };
    const { data } = Papa.parse<string[]>(readChunk(text, 0), options);
    const rows = data.map((cells) => cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim()));
    const titleCount = Math.max(0, ...rows.map((cells) => countKnownTitles(cells)));
    // An unsplit header can match a title too, so a tie goes to the delimiter that splits it.
    const splitsHeader = rows.some((cells) => cells.length > 1 && countKnownTitles(cells) > 0);
    return titleCount + (splitsHeader ? 0.5 : 0) + rows.filter(hasDateCell).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** The rows after a stray quote would be read as part of its cell, so none can be trusted. */
function createMalformedRowError(line: number) {
  return createRuleError(
    'malformed_row',
    `A linha ${line} tem aspas fora do lugar ou é longa demais. Corrija-a e envie de novo.`,
  );
}

function parseRows(text: string, delimiter: string | undefined): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let line = 1;
  let parsedLength = 0;

  async function* generateChunks() {
    let yieldedLength = 0;
    for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
      if (yieldedLength - parsedLength > MAX_ROW_LENGTH) throw createMalformedRowError(line);
      const chunk = readChunk(text, offset);
      yieldedLength += chunk.length;
      yield chunk;
      await setImmediate();
    }
  }

  const chunks = Readable.from(generateChunks());
  return new Promise<SheetRow[]>((resolve, reject) => {
    Papa.parse<string[]>(chunks, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta }) {
        if (errors.length > 0) throw createMalformedRowError(line);
        appendRow(rows, { line: line++ }, data);
        parsedLength = meta.cursor;
      },
      complete: () => resolve(rows),
      error: reject,
    });
  }).finally(() => chunks.destroy());
}

export async function readCsv(bytes: Buffer): Promise<Sheet[]> {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) throw createUnsupportedFileError();
  const text = iconv.decode(bytes, encoding);
  const delimiter = DELIMITER_DECLARATION.exec(text)?.[1] ?? detectDelimiter(text);
  return [{ name: '', isCsv: true, rows: await parseRows(text, delimiter) }];
}
