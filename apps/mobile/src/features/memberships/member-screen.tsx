import { membershipRoutes, type Member, type MemberBelt } from '@diario/core/api/memberships';
import { formatRank } from '@diario/core/rules/belts';
import { toLocalDate } from '@diario/core/rules/dates';
import { formatDate } from '@diario/core/rules/format';
import { router, useLocalSearchParams } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { QueryEmptyState } from '../../data/query-empty-state';
import { useOnlineAction } from '../../data/use-online-action';
import { Card } from '../../ui/card';
import { goBack } from '../../ui/go-back';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useRunIfFocused } from '../../ui/use-run-if-focused';
import type { MyAcademy } from '../academies/use-my-academies';
import { MemberAttendance } from '../attendance/member-attendance';
import { RankBelt } from '../belts/rank-belt';
import { MemberProgress } from '../class-progress/member-progress';
import { MemberGradings } from '../gradings/member-gradings';
import { StaffGuard } from '../panel/staff-guard';
import { MemberRosterActions } from '../roster/member-roster-actions';
import { PersonAvatar } from './person-avatar';
import { RoleField } from './role-field';
import { formatMemberRole } from './role-labels';
import { useCurrentBelts } from './use-current-belts';
import { useMember } from './use-members';

const FALLBACK_TITLE = 'Membro';

function MemberBeltCard({ member, belt }: { member: Member; belt: MemberBelt }) {
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{belt.discipline}</Text>
        <Text variant="caption" tone="muted">
          {formatRank(belt.discipline, belt)}
        </Text>
      </Row>
      <RankBelt {...belt} />
      <MemberProgress member={member} discipline={belt.discipline} />
    </Card>
  );
}

function RemoveMemberRow({ member: { id, displayName } }: { member: Member }) {
  const runAction = useOnlineAction();
  const runIfFocused = useRunIfFocused();

  async function removeMember() {
    const confirmation = {
      title: `Remover ${displayName}?`,
      message:
        'A pessoa deixa de ver o mural e os horários, e fica com o próprio diário e as graduações.',
      confirmLabel: 'Remover',
      destructive: true,
    };
    const options = { confirmation, successMessage: `${displayName} saiu da academia.` };
    if (await runAction(membershipRoutes.update, { id, status: 'removed' }, options))
      runIfFocused(goBack);
  }

  return (
    <ListRow title="Remover da academia" icon={UserMinus} tone="error" onPress={removeMember} />
  );
}

function MemberPage({ academy, membershipId }: { academy: MyAcademy; membershipId: string }) {
  const { member: listedMember, query } = useMember(academy.id, ({ id }) => id === membershipId);
  const applyCurrentBelts = useCurrentBelts(academy.id);
  if (!listedMember) {
    return (
      <Screen title={FALLBACK_TITLE} back>
        <QueryEmptyState
          query={query}
          title="Essa pessoa não está na academia"
          message="Volte à lista de membros."
        />
      </Screen>
    );
  }

  const member = applyCurrentBelts(listedMember);
  const isOwner = academy.role === 'owner';
  const isOtherUser = !member.isRoster && member.id !== academy.membershipId;
  const canRemove = isOtherUser && (isOwner || member.role === 'student');
  const joinDate = formatDate(toLocalDate(new Date(member.joinedAt)));
  return (
    <Screen
      title={member.displayName}
      maxTitleLines={2}
      subtitle={`${formatMemberRole(member)} · desde ${joinDate}`}
      leading={<PersonAvatar person={member} size={48} />}
      back
    >
      {member.belts.map((belt) => (
        <MemberBeltCard key={belt.discipline} member={member} belt={belt} />
      ))}
      <MemberGradings academy={academy} member={member} />
      <RowGroup>
        <MemberAttendance academy={academy} member={member} />
        {isOtherUser && (
          <ListRow
            title="Elogiar no mural"
            icon={Sparkles}
            chevron
            onPress={() => router.push(`/painel/elogio?targetUserId=${member.userId}`)}
          />
        )}
      </RowGroup>
      <MemberRosterActions academy={academy} member={member} />
      {isOwner && !member.isRoster && <RoleField member={member} />}
      {canRemove && <RemoveMemberRow member={member} />}
    </Screen>
  );
}

export function MemberScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StaffGuard title={FALLBACK_TITLE}>
      {(academy) => <MemberPage academy={academy} membershipId={id} />}
    </StaffGuard>
  );
}
