import type { Member } from '@diario/core/api/memberships';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { RankBelt } from '../belts/rank-belt';
import { PersonAvatar } from './person-avatar';
import { formatMemberRole } from './role-labels';

export function MemberBelts({ member, children }: { member: Member; children?: ReactNode }) {
  return (
    <Row wrap style={{ flexShrink: 1 }}>
      {member.belts.map((belt) => (
        <RankBelt key={belt.discipline} {...belt} size="mini" />
      ))}
      {children}
    </Row>
  );
}

/** A member's belts, followed by their role unless they are a student with an account. */
function MemberDetails({ member }: { member: Member }) {
  return (
    <MemberBelts member={member}>
      {(member.isRoster || member.role !== 'student') && (
        <Text variant="caption" tone="muted">
          {formatMemberRole(member)}
        </Text>
      )}
    </MemberBelts>
  );
}

export function MemberRow({ member, ...rowProps }: { member: Member } & Partial<ListRowProps>) {
  return (
    <ListRow
      title={member.displayName}
      picture={<PersonAvatar person={member} />}
      subtitle={<MemberDetails member={member} />}
      {...rowProps}
    />
  );
}
