import { formatTotals, type GroupTotals } from '@diario/core/rules/totals';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

interface TotalsSectionProps {
  title: string;
  groups: readonly GroupTotals[];
}

/** Each group's classes and hours, with a bar relative to the group with the most classes. */
export function TotalsSection({ title, groups }: TotalsSectionProps) {
  const maxClassCount = Math.max(...groups.map(({ classCount }) => classCount));
  return (
    <Section title={title}>
      <Card gap="lg">
        {groups.map((group) => (
          <Column
            key={group.name}
            accessible
            role="group"
            aria-label={`${group.name}: ${formatTotals(group)}`}
            gap="xs"
          >
            <Row wrap justify="space-between">
              <Text variant="bodyStrong">{group.name}</Text>
              <Text variant="caption" tone="muted">
                {formatTotals(group)}
              </Text>
            </Row>
            <View aria-hidden>
              <ProgressBar label={group.name} value={group.classCount} max={maxClassCount} />
            </View>
          </Column>
        ))}
      </Card>
    </Section>
  );
}
