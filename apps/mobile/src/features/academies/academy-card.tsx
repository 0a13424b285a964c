import type { AcademySummary } from '@diario/core/api/academies';
import { Card } from '../../ui/card';
import { Column, type LayoutProps } from '../../ui/layout';
import { Text } from '../../ui/text';

export function AcademyCard({
  academy,
  children,
}: { academy: AcademySummary } & Pick<LayoutProps, 'children'>) {
  return (
    <Card role="group" aria-label={academy.name}>
      <Column>
        <Text variant="heading">{academy.name}</Text>
        <Text variant="caption" tone="muted">
          {`${academy.city} · ${academy.disciplines.join(', ')}`}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
