import type { RepertoireCell } from '@diario/core/rules/repertoire';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { getRowPosition } from '../../ui/row-frame';
import { Sheet } from '../../ui/sheet';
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
    <Sheet
      title={formatCellTitle(cell)}
      scroll={false}
      onClose={onClose}
      footer={<Button label="Nova técnica aqui" icon={Plus} variant="tinted" onPress={onAdd} />}
    >
      <List
        data={cell.techniques}
        keyExtractor={(technique) => technique.id}
        renderItem={({ item, index }) => (
          <TechniqueRow
            {...getRowPosition(index, cell.techniques.length)}
            technique={item}
            onOpen={selectTechnique}
          />
        )}
      />
    </Sheet>
  );
}
