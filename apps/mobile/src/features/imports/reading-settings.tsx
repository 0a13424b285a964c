import { COLUMN_FIELDS, type SheetLayout } from '@diario/core/api/imports';
import { formatCount } from '@diario/core/rules/format';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { RowGroup } from '../../ui/row-frame';
import { Sheet } from '../../ui/sheet';
import { ColumnFields } from './column-fields';
import { DefaultDisciplineField } from './default-discipline-field';
import { FilterFields, formatCellValue } from './filter-fields';
import type { SettingsProps } from './use-preview';

function describeColumns({ columns, settings }: SheetLayout): string {
  return COLUMN_FIELDS.flatMap((field) => columns[settings[field]]?.title ?? []).join(', ');
}

function describeFilter({ columns, settings, excludedRowCount }: SheetLayout): string {
  const column = columns[settings.filterColumn];
  if (!column) return 'Todas as linhas entram';
  const values = settings.filterValues.map(formatCellValue).join(', ') || 'nenhum valor';
  return `${column.title}: ${values} · ${formatCount(excludedRowCount, 'linha')} de fora`;
}

/** How the spreadsheet was read. Each row opens a sheet that corrects it. */
export function ReadingSettings({ state, layout }: SettingsProps) {
  const [openTitle, setOpenTitle] = useState<string>();
  const closeSheet = () => setOpenTitle(undefined);

  const topics = [
    { title: 'Colunas', summary: describeColumns(layout), Fields: ColumnFields },
    { title: 'Filtro', summary: describeFilter(layout), Fields: FilterFields },
    {
      title: 'Modalidade padrão',
      summary: `${state.options.discipline ?? 'Nenhuma'}, se a linha não disser qual`,
      Fields: DefaultDisciplineField,
    },
  ];
  const openTopic = topics.find(({ title }) => title === openTitle);

  return (
    <>
      <RowGroup>
        {topics.map(({ title, summary }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={summary}
            chevron
            onPress={() => setOpenTitle(title)}
          />
        ))}
      </RowGroup>
      {layout.ambiguousDate && !state.options.dateOrder && (
        <Notice
          message={`Lemos datas como “${layout.ambiguousDate}” com o dia primeiro. Se o mês vem antes, mude em Colunas.`}
        />
      )}
      {openTopic && (
        <Sheet
          title={openTopic.title}
          subtitle={
            state.isStale
              ? 'Atualizando…'
              : formatCount(state.preview.checkins.length, 'treino novo', 'treinos novos')
          }
          onClose={closeSheet}
          footer={<Button label="Pronto" onPress={closeSheet} />}
        >
          <openTopic.Fields state={state} layout={layout} />
        </Sheet>
      )}
    </>
  );
}
