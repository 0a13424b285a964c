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

function formatTitles(columns: SheetLayout['columns'], indexes: number[]): string {
  return indexes.flatMap((index) => columns[index]?.title ?? []).join(', ');
}

function describeColumns({ columns, settings }: SheetLayout): string {
  return formatTitles(columns, [
    ...COLUMN_FIELDS.map((field) => settings[field]),
    ...settings.tickColumns,
  ]);
}

function describeFilter({ columns, settings, excludedRowCount }: SheetLayout): string {
  const column = columns[settings.filterColumn];
  const exclusions = `${formatCount(excludedRowCount, 'linha')} de fora`;
  if (!column)
    return excludedRowCount > 0 ? `Sem marcação: ${exclusions}` : 'Todas as linhas entram';
  const values = settings.filterValues.map(formatCellValue).join(', ') || 'nenhum valor';
  return `${column.title}: ${values} · ${exclusions}`;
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
      {layout.ignoredTickColumns.length > 0 && !state.options.tickColumns && (
        <Notice
          message={`Não lemos as marcações de ${formatTitles(layout.columns, layout.ignoredTickColumns)}. Se for uma modalidade, inclua em Colunas.`}
        />
      )}
      {layout.hasSharedDurations && !layout.settings.isDurationTotal && (
        <Notice message="Nas linhas com mais de um treino, a duração vale para cada um. Se for o total do dia, mude em Colunas." />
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
