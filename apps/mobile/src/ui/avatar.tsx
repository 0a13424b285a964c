import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { createThemedStyles, radii } from './theme';

interface AvatarProps {
  name: string;
  uri?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

/** Decorative: show the name beside it. The initials stay visible until the photo has loaded. */
export function Avatar({ name, uri, size = 40 }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant="bodyStrong"
        tone="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {!!uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
}));
