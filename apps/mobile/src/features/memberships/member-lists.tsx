import type { Member } from '@diario/core/api/memberships';
import { toLocalDate } from '@diario/core/rules/dates';
import { formatDate, formatNumber } from '@diario/core/rules/format';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { SectionList } from '../../ui/section-list';
import { Table, type TableColumn } from '../../ui/table';
import { MemberBelts, MemberRow } from './member-row';
import { NameCell } from './name-cell';
import { openMember } from './navigation';
import { RequestActions } from './request-actions';
import { formatMemberRole } from './role-labels';

interface MemberListProps {
  requests: Member[];
  members: Member[];
  empty: ReactNode;
}

export function MemberList({
  requests,
  members,
  ...listProps
}: MemberListProps & { onRefresh: () => unknown }) {
  return (
    <SectionList
      {...listProps}
      sections={[
        { title: 'Pedidos para entrar', detail: formatNumber(requests.length), items: requests },
        { title: 'Na academia', detail: formatNumber(members.length), items: members },
      ]}
      renderRow={(member, position) =>
        member.status === 'pending' ? (
          <MemberRow
            {...position}
            member={member}
            actions={<RequestActions key={member.id} request={member} />}
          />
        ) : (
          <MemberRow {...position} member={member} chevron onPress={() => openMember(member.id)} />
        )
      }
    />
  );
}

const COLUMNS: TableColumn<Member>[] = [
  {
    title: 'Nome',
    flex: 2.5,
    renderCell: (member) => (
      <NameCell
        person={member}
        onOpen={member.status === 'pending' ? undefined : () => openMember(member.id)}
      />
    ),
  },
  { title: 'Faixas', flex: 1.5, renderCell: (member) => <MemberBelts member={member} /> },
  {
    title: 'Papel',
    flex: 1.2,
    renderCell: (member) =>
      member.status === 'pending' ? <Badge label="Pedido" /> : formatMemberRole(member),
  },
  { title: 'Desde', renderCell: ({ joinedAt }) => formatDate(toLocalDate(new Date(joinedAt))) },
];

const REQUEST_COLUMN: TableColumn<Member> = {
  title: 'Ações',
  align: 'right',
  renderCell: (member) =>
    member.status === 'pending' && <RequestActions key={member.id} request={member} />,
};

export function MemberTable({ requests, members, empty }: MemberListProps) {
  return (
    <Table
      label="Membros"
      columns={requests.length > 0 ? [...COLUMNS, REQUEST_COLUMN] : COLUMNS}
      data={[...requests, ...members]}
      keyExtractor={(member) => member.id}
      empty={empty}
    />
  );
}
