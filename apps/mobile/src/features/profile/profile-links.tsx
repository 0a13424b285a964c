import { router, type Href } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import School from 'lucide-react-native/icons/school';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { Icon, type IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useBuddiesLabel } from '../buddies/use-buddies';

export function ProfileLinks() {
  const buddiesLabel = useBuddiesLabel();
  return (
    <Card gap="none" style={styles.card}>
      <ProfileLink label="Faixas" icon={Award} href="/faixas" />
      <ProfileLink label="Evolução" icon={TrendingUp} href="/evolucao" />
      <ProfileLink label="Academias" icon={School} href="/academias" />
      <ProfileLink label={buddiesLabel} icon={Users} href="/parceiros" />
    </Card>
  );
}

interface ProfileLinkProps {
  label: string;
  icon: IconComponent;
  href: Href;
}

function ProfileLink({ label, icon, href }: ProfileLinkProps) {
  return (
    <Touchable label={label} onPress={() => router.navigate(href)} style={styles.link}>
      <Icon icon={icon} tone="accent" />
      <Text variant="captionStrong" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: 0 },
  link: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
});
