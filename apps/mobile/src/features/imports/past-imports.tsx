import { importRoutes, type PastImport } from '@diario/core/api/imports';
import { toLocalDate } from '@diario/core/rules/dates';
import { formatRelativeDate } from '@diario/core/rules/format';
import { useEffect } from 'react';
import { useQuery } from '../../data/use-query';
import { useToday } from '../../data/use-today';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { Section } from '../../ui/section';
import { formatCounts } from './import-text';
import { useUndoImport } from './use-undo-import';

export function PastImports() {
  const today = useToday();
  const undoImport = useUndoImport();
  const { data, refresh } = useQuery(importRoutes.list, {});
  // A quick import can end within the interval in which SWR reuses its last request.
  useEffect(() => void refresh(), [refresh]);
  if (!data?.items.length) return null;

  function renderImport(item: PastImport) {
    const title = item.fileName ?? 'Arquivo';
    const date = formatRelativeDate(toLocalDate(new Date(item.createdAt)), today);
    return (
      <ListRow
        key={item.id}
        title={title}
        subtitle={[date, formatCounts(item)].filter(Boolean).join(' · ')}
        actions={
          <Button
            variant="plain"
            label="Desfazer"
            accessibilityLabel={`Desfazer a importação de ${title}`}
            onPress={() => undoImport(item.id)}
          />
        }
      />
    );
  }

  return (
    <Section title="Importações anteriores">
      <RowGroup>{data.items.map(renderImport)}</RowGroup>
    </Section>
  );
}
