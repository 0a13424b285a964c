import { buildRepertoire } from '@diario/core/rules/repertoire';
import { listTechniqueLinks } from '@diario/core/rules/technique-links';
import { describe, expect, test } from 'vitest';
import { buildTechniqueRow } from '../support/diary-rows';

function listFilledCells(...techniqueFields) {
  const { rows } = buildRepertoire(techniqueFields.map(buildTechniqueRow), 'Jiu-Jitsu');
  return rows
    .flatMap((row) => row.cells)
    .filter((cell) => cell.techniques.length > 0)
    .map((cell) => [cell.position, cell.type, cell.techniques.length]);
}

describe('the repertoire', () => {
  test("has the art's positions and types even when the library is empty", () => {
    const { rows, types } = buildRepertoire([], 'Boxe');
    expect(types).toEqual(['strike', 'combination', 'defence']);
    expect(rows.map((row) => row.position)).toContain('Clinch');
  });

  test('puts spellings of a position in one cell', () => {
    expect(listFilledCells({ position: 'meia guarda' }, { position: 'MEIA-GUARDA' })).toEqual([
      ['Meia-guarda', 'submission', 2],
    ]);
  });

  test("adds a position and a type from outside the art's preset", () => {
    expect(listFilledCells({ position: 'Guarda X', type: 'strike' })).toEqual([
      ['Guarda X', 'strike', 1],
    ]);
  });

  test('has a row for techniques with no position', () => {
    expect(listFilledCells({ position: null })).toEqual([[null, 'submission', 1]]);
  });

  test('leaves out other disciplines', () => {
    expect(listFilledCells({ discipline: 'Judô', position: 'Em pé' })).toEqual([]);
  });
});

describe('a link', () => {
  const target = buildTechniqueRow();

  function listLinks(technique, library) {
    return listTechniqueLinks(technique, new Map(library.map((row) => [row.id, row])));
  }

  test.each(['followUpIds', 'counterIds'])('in %s is listed from both ends', (field) => {
    const source = buildTechniqueRow({ [field]: [target.id] });
    expect(listLinks(source, [source, target])).toEqual([{ field, source, target }]);
    expect(listLinks(target, [source, target])).toEqual([{ field, source, target }]);
  });

  test('to a deleted technique is ignored', () => {
    const source = buildTechniqueRow({ followUpIds: [target.id] });
    expect(listLinks(source, [source])).toEqual([]);
  });

  test('from a technique to itself is ignored', () => {
    const source = { ...target, counterIds: [target.id] };
    expect(listLinks(source, [source])).toEqual([]);
  });
});
