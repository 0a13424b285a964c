import { CheckboxRow } from '../../ui/checkbox-row';
import { RowGroup } from '../../ui/row-frame';
import { useMyAcademies } from '../academies/use-my-academies';

interface PostToWallFieldProps {
  academyId: string | null | undefined;
  onChange: (academyId: string | null) => void;
}

/** Selects at most one of the user's academies, on whose wall the grading is posted. */
export function PostToWallField({ academyId, onChange }: PostToWallFieldProps) {
  const { academies } = useMyAcademies();
  if (academies.length === 0) return null;
  return (
    <RowGroup>
      {academies.map(({ id, name }) => (
        <CheckboxRow
          key={id}
          label="Publicar no mural"
          subtitle={name}
          checked={id === academyId}
          onChange={(isChecked) => onChange(isChecked ? id : null)}
        />
      ))}
    </RowGroup>
  );
}
