import { Card } from './card';
import { Column } from './layout';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

interface ProgressCardProps {
  title: string;
  detail: string;
  fraction: number;
}

export function ProgressCard({ title, detail, fraction }: ProgressCardProps) {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </Column>
      <ProgressBar label={title} value={Math.floor(fraction * 100)} max={100} />
    </Card>
  );
}
