import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  /** Keeps `label` only as the accessible name. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="captionStrong" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text role="alert" variant="caption" tone="error">
          {error}
        </Text>
      )}
      {!!hint && !error && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
