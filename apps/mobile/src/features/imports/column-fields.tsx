import {
  COLUMN_FIELDS,
  NO_COLUMN,
  type ColumnField,
  type DateOrder,
  type DurationUnit,
} from '@diario/core/api/imports';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, MultiChipGroup } from '../../ui/chip-group';
import { ListRow } from '../../ui/list-row';
import { listNameOptions, type Option } from '../../ui/option';
import { RowGroup } from '../../ui/row-frame';
import { SelectChip } from '../../ui/select-chip';
import { SwitchRow } from '../../ui/switch-row';
import type { SettingsProps } from './use-preview';

const FIELD_LABELS: Record<ColumnField, string> = {
  dateColumn: 'Data',
  monthColumn: 'Mês, se à parte',
  yearColumn: 'Ano, se à parte',
  disciplineColumn: 'Modalidade',
  durationColumn: 'Duração',
  startTimeColumn: 'Início',
  endTimeColumn: 'Fim',
  attireColumn: 'Kimono',
  noteColumn: 'Anotação',
  extraNoteColumn: 'Juntar à anotação',
};

const DATE_ORDERS: Option<DateOrder>[] = [
  { value: 'dayFirst', label: 'Dia/mês' },
  { value: 'monthFirst', label: 'Mês/dia' },
];

const DURATION_UNITS: Option<DurationUnit>[] = [
  { value: 'minutes', label: 'Minutos' },
  { value: 'hours', label: 'Horas' },
  { value: 'seconds', label: 'Segundos' },
];

export function ColumnFields({ state, layout }: SettingsProps) {
  const { options, correctOptions, selectSheet } = state;
  const settings = { ...layout.settings, ...options };
  const columnOptions = layout.columns.map(({ title }, value) => ({ value, label: title }));
  const optionalColumnOptions = [{ value: NO_COLUMN, label: 'Nenhuma' }, ...columnOptions];
  const tickColumns = settings.tickColumns.filter((index) => index !== NO_COLUMN);
  const hasTickColumns = tickColumns.length > 0;
  const fields = COLUMN_FIELDS.filter((field) => field !== 'disciplineColumn' || !hasTickColumns);
  const tickOptions = columnOptions.filter(
    ({ value }) =>
      tickColumns.includes(value) || fields.every((field) => settings[field] !== value),
  );
  const offersTickColumns =
    hasTickColumns || (settings.disciplineColumn === NO_COLUMN && tickOptions.length > 0);

  return (
    <>
      {layout.sheetNames.length > 1 && (
        <ChipGroup
          label="Ler só uma aba"
          hint={`Abas lidas: ${layout.selectedSheetNames.join(', ')}`}
          options={listNameOptions(layout.sheetNames)}
          value={options.sheetName}
          onChange={selectSheet}
          onClear={() => selectSheet(undefined)}
        />
      )}
      {offersTickColumns && (
        <MultiChipGroup
          label="Uma coluna por modalidade"
          hint="Cada marcação nessas colunas vira um treino, com o título como modalidade."
          options={tickOptions}
          values={tickColumns}
          // A query cannot carry an empty list.
          onChange={(values) =>
            correctOptions({ tickColumns: values.length > 0 ? values : [NO_COLUMN] })
          }
        />
      )}
      <RowGroup>
        {fields.map((field) => (
          <ListRow
            key={field}
            title={FIELD_LABELS[field]}
            subtitle={layout.columns[settings[field]]?.example}
            actions={
              <View style={styles.choice}>
                <SelectChip
                  label={FIELD_LABELS[field]}
                  options={field === 'dateColumn' ? columnOptions : optionalColumnOptions}
                  placeholder="Nenhuma"
                  value={settings[field] === NO_COLUMN ? undefined : settings[field]}
                  onChange={(index) => correctOptions({ [field]: index })}
                />
              </View>
            }
          />
        ))}
      </RowGroup>
      {settings.monthColumn === NO_COLUMN && (
        <ChipGroup
          label="Ordem das datas"
          options={DATE_ORDERS}
          value={settings.dateOrder}
          onChange={(dateOrder) => correctOptions({ dateOrder })}
        />
      )}
      {(settings.durationColumn !== NO_COLUMN || hasTickColumns) && (
        <ChipGroup
          label="Durações sem unidade estão em"
          options={DURATION_UNITS}
          value={settings.durationUnit}
          onChange={(durationUnit) => correctOptions({ durationUnit })}
        />
      )}
      {layout.hasSharedDurations && (
        <SwitchRow
          label="A duração é o total do dia"
          subtitle="Ligue para dividi-la entre os treinos da mesma linha."
          checked={settings.isDurationTotal}
          onChange={(isDurationTotal) => correctOptions({ isDurationTotal })}
        />
      )}
      {layout.hasTimes && (
        <SwitchRow
          label="Horários em UTC"
          subtitle="Ligue se os treinos da noite aparecem no dia seguinte."
          checked={settings.isUtc}
          onChange={(isUtc) => correctOptions({ isUtc })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ choice: { maxWidth: '55%' } });
