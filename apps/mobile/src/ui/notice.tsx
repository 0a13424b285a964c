import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { Button, type ButtonProps } from './button';
import { Icon, type IconComponent } from './icon';
import { useHasLargeText } from './large-text';
import { Column, Row } from './layout';
import { Text } from './text';
import { createThemedStyles, radii, spacing } from './theme';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: 'info' | 'error';
  icon?: IconComponent;
  action?: ButtonProps;
}

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <Row
      role={isError ? 'alert' : 'status'}
      align="flex-start"
      gap="md"
      style={[styles.notice, isError && styles.error, action && styles.withAction]}
    >
      {!hasLargeText && (
        <Icon
          icon={icon ?? (isError ? CircleAlert : Info)}
          size={22}
          tone={isError ? 'error' : 'accent'}
        />
      )}
      <Column fill>
        {!!title && <Text variant="bodyStrong">{title}</Text>}
        <Text>{message}</Text>
        {action && (
          <Row>
            <Button variant="plain" {...action} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { padding: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.accentTint },
  error: { borderWidth: 1, borderColor: colors.error, backgroundColor: colors.card },
  withAction: { paddingBottom: spacing.xs },
}));
