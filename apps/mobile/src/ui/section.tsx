import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { spacing } from './theme';

interface SectionProps {
  title: string;
  /** Muted text at the end of the title line, such as a total. */
  detail?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row justify="space-between" wrap style={action && { marginVertical: -spacing.sm }}>
        <Text variant="heading" headingLevel={2}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="muted" style={{ maxWidth: '100%' }}>
            {detail}
          </Text>
        )}
        {action && <Button variant="plain" {...action} />}
      </Row>
      {children}
    </Column>
  );
}
