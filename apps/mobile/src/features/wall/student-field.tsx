import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useAccount } from '../../data/contexts';
import { Field } from '../../ui/field';
import { ListRow } from '../../ui/list-row';
import { MemberPicker } from '../memberships/member-picker';
import { MemberRow } from '../memberships/member-row';
import { useMember } from '../memberships/use-members';

interface StudentFieldProps {
  academyId: string;
  value: string | null | undefined;
  onChange: (userId: string) => void;
  error?: string;
}

/** Picks another member who has an account. */
export function StudentField({ academyId, value, onChange, error }: StudentFieldProps) {
  const { userId } = useAccount();
  const { member: student } = useMember(academyId, (member) => member.userId === value);
  const [isOpen, setIsOpen] = useState(false);
  const rowProps = { chevron: true, onPress: () => setIsOpen(true) };
  return (
    <Field label="Aluno" error={error}>
      {student ? (
        <MemberRow {...rowProps} member={student} />
      ) : (
        <ListRow {...rowProps} title="Escolher aluno" icon={UserRound} />
      )}
      {isOpen && (
        <MemberPicker
          title="Escolher aluno"
          academyId={academyId}
          isEligible={(member) => !member.isRoster && member.userId !== userId}
          onSelect={(member) => onChange(member.userId)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
