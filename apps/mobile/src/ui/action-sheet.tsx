import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import type { IconComponent } from './icon';
import { IconButton } from './icon-button';
import { ListRow } from './list-row';
import { RowGroup } from './row-frame';
import { Sheet } from './sheet';
import type { Action } from './touchable';
import { useModalDismissal } from './use-modal-dismissal';

export interface MenuAction extends Action {
  icon?: IconComponent;
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** A menu of commands. It closes before the chosen one runs. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  const { isDismissing, runAfterDismissal, handleDismiss } = useModalDismissal();

  function selectAction(action: MenuAction) {
    runAfterDismissal(() => {
      onClose();
      action.onPress();
    });
  }

  return (
    <Sheet title={title} visible={!isDismissing} onClose={onClose} onDismiss={handleDismiss}>
      <RowGroup>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.destructive ? 'error' : undefined}
            disabled={action.disabled}
            onPress={() => selectAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

interface MenuButtonProps {
  label: string;
  /** The sheet's title; `label` by default. */
  title?: string;
  icon?: IconComponent;
  actions: readonly MenuAction[];
}

/** An overflow button with its own `ActionSheet`. */
export function MenuButton({ label, title = label, icon = Ellipsis, actions }: MenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={icon} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
