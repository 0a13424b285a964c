type CellValue = string | number | Date | null;

export interface Column<Row> {
  title: string;
  width: number;
  getValue: (row: Row) => CellValue;
}

/** The "@" format keeps a name such as "=SOMA(A1)" as text, also after the cell is edited. */
function buildCell(value: CellValue) {
  if (value instanceof Date) return { value, type: Date, format: 'dd/mm/yyyy' };
  return typeof value === 'string' ? { value, type: String, format: '@' } : value;
}

export function buildSheet<Row>(name: string, columns: Column<Row>[], rows: readonly Row[]) {
  const header = columns.map(({ title }) => ({ value: title, fontWeight: 'bold' as const }));
  const body = rows.map((row) => columns.map(({ getValue }) => buildCell(getValue(row))));
  return {
    sheet: name,
    data: [header, ...body],
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  };
}
