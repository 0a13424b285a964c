import { router, type Href } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import School from 'lucide-react-native/icons/school';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import type { IconComponent } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { useBuddiesLabel } from '../buddies/use-buddies';

export function ProfileLinks() {
  const buddiesLabel = useBuddiesLabel();
  return (
    <Row wrap>
      <ProfileLink label="Faixas" icon={Award} href="/faixas" />
      <ProfileLink label="Evolução" icon={TrendingUp} href="/evolucao" />
      <ProfileLink label="Academias" icon={School} href="/academias" />
      <ProfileLink label={buddiesLabel} icon={Users} href="/parceiros" />
    </Row>
  );
}

interface ProfileLinkProps {
  label: string;
  icon: IconComponent;
  href: Href;
}

function ProfileLink({ href, ...button }: ProfileLinkProps) {
  return (
    <View style={styles.link}>
      <Button {...button} variant="tinted" compact onPress={() => router.navigate(href)} />
    </View>
  );
}

// Two links a line, or one when large text needs the width.
const styles = StyleSheet.create({ link: { flexGrow: 1, minWidth: '48%' } });
