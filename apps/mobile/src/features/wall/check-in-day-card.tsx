import type { CheckInDay } from '@diario/core/api/posts';
import type { LocalDate } from '@diario/core/rules/dates';
import { formatCheckInDay } from '@diario/core/rules/post-text';
import { View } from 'react-native';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { createThemedStyles, radii, spacing } from '../../ui/theme';
import { PersonAvatar } from '../memberships/person-avatar';

interface CheckInDayCardProps {
  day: CheckInDay;
  today: LocalDate;
  onPress: () => void;
}

export function CheckInDayCard({ day, today, onPress }: CheckInDayCardProps) {
  const styles = useStyles();
  const title = formatCheckInDay(day, today);
  const avatars = (
    <Row gap="none">
      {day.people.map((person, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlapping]}>
          <PersonAvatar person={person} size={36} />
        </View>
      ))}
    </Row>
  );
  return <ListRow title={title} label={title} picture={avatars} chevron onPress={onPress} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: { padding: 2, borderRadius: radii.full, backgroundColor: colors.card },
  overlapping: { marginLeft: -spacing.sm },
}));
