import type { Technique } from '@diario/core/api/techniques';
import type { RepertoireCell } from '@diario/core/rules/repertoire';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { getRowPosition } from '../../ui/row-frame';
import { Sheet } from '../../ui/sheet';
import { openTechnique } from '../techniques/navigation';
import { TechniqueRow } from '../techniques/technique-row';
import { formatCellTitle } from './labels';

/** A virtualized list makes the sheet fill the screen, which a few rows should not. */
const MAX_STATIC_ROW_COUNT = 10;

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

  const isVirtualized = cell.techniques.length > MAX_STATIC_ROW_COUNT;
  const renderRow = (technique: Technique, index: number) => (
    <TechniqueRow
      {...getRowPosition(index, cell.techniques.length)}
      technique={technique}
      onOpen={selectTechnique}
    />
  );

  return (
    <Sheet
      title={formatCellTitle(cell)}
      scroll={!isVirtualized}
      onClose={onClose}
      footer={<Button label="Nova técnica aqui" icon={Plus} variant="tinted" onPress={onAdd} />}
    >
      {isVirtualized ? (
        <List
          data={cell.techniques}
          keyExtractor={(technique) => technique.id}
          renderItem={({ item, index }) => renderRow(item, index)}
        />
      ) : (
        <View>
          {cell.techniques.map((technique, index) => (
            <Fragment key={technique.id}>{renderRow(technique, index)}</Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
}
