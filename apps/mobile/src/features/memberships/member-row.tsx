import type { Member } from '@diario/core/api/memberships';
import { Row } from '../../ui/layout';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { RankBelt } from '../belts/rank-belt';
import { PersonAvatar } from './person-avatar';
import { ROLE_LABELS } from './role-labels';

/** A member's belts, followed by their role unless they are a student with an account. */
export function MemberDetails({ member }: { member: Member }) {
  return (
    <Row wrap>
      {member.belts.map((belt) => (
        <RankBelt key={belt.discipline} {...belt} size="mini" />
      ))}
      {(member.isRoster || member.role !== 'student') && (
        <Text variant="caption" tone="muted">
          {member.isRoster ? 'sem conta' : ROLE_LABELS[member.role]}
        </Text>
      )}
    </Row>
  );
}

export function MemberRow({ member, ...rowProps }: { member: Member } & Partial<ListRowProps>) {
  return (
    <ListRow
      title={member.displayName}
      leading={<PersonAvatar person={member} />}
      subtitle={<MemberDetails member={member} />}
      {...rowProps}
    />
  );
}
