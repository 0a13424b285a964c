import { Button } from '../../ui/button';
import { openMember } from './navigation';
import { useMember } from './use-members';

interface OpenMemberButtonProps {
  academyId: string;
  userId: string;
  /** Called before the navigation, to close the sheet that holds the button. */
  onOpen: () => void;
}

export function OpenMemberButton({ academyId, userId, onOpen }: OpenMemberButtonProps) {
  const { member } = useMember(academyId, (candidate) => candidate.userId === userId);
  if (!member) return null;
  return (
    <Button
      variant="tinted"
      label="Ver aluno"
      onPress={() => {
        onOpen();
        openMember(member.id);
      }}
    />
  );
}
