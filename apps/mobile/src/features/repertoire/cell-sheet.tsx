import type { RepertoireCell } from '@diario/core/rules/repertoire';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../ui/button';
import { ListSheet } from '../../ui/list-sheet';
import { openTechnique } from '../techniques/navigation';
import { TechniqueRow } from '../techniques/technique-row';
import { formatCellTitle } from './labels';

interface CellSheetProps {
  cell: RepertoireCell;
  onAdd: () => void;
  onClose: () => void;
}

export function CellSheet({ cell, onAdd, onClose }: CellSheetProps) {
  function selectTechnique(id: string) {
    onClose();
    openTechnique(id);
  }

  return (
    <ListSheet
      title={formatCellTitle(cell)}
      items={cell.techniques}
      renderRow={(technique, position) => (
        <TechniqueRow {...position} technique={technique} onOpen={selectTechnique} />
      )}
      onClose={onClose}
      footer={<Button label="Nova técnica aqui" icon={Plus} variant="tinted" onPress={onAdd} />}
    />
  );
}
