import type { Profile } from '@diario/core/api/profile';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { Icon } from '../../ui/icon';
import { createThemedStyles, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function EditProfileButton({ profile }: { profile: Profile }) {
  const styles = useStyles();
  return (
    <Touchable label="Editar perfil" onPress={() => router.navigate('/editar-perfil')}>
      <Avatar name={profile.displayName} uri={profile.avatarUrl} size={52} />
      <View style={styles.badge}>
        <Icon icon={Pencil} size={12} tone="accent" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
