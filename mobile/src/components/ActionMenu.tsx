import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { ActionGrid } from './ActionGrid';
import { BottomSheet } from './BottomSheet';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { ListRow } from './ListRow';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export interface ActionMenuProps {
  isOpen: boolean;
  title: string;
  /** Shown as tiles above `actions`, whose rows are then more compact. */
  gridActions?: MenuAction[];
  actions: MenuAction[];
  onClose: () => void;
}

/** A sheet of actions. Keep it mounted while closed, because it runs the action after closing. */
export function ActionMenu({ gridActions, actions, ...sheetProps }: ActionMenuProps): ReactElement {
  const selectedAction = useRef<MenuAction | null>(null);

  function runSelectedAction(): void {
    selectedAction.current?.onPress();
    selectedAction.current = null;
  }

  function selectAction(action: MenuAction): void {
    selectedAction.current = action;
    sheetProps.onClose();
    // iOS cannot present a picker or another modal until this one has been dismissed.
    if (Platform.OS !== 'ios') {
      runSelectedAction();
    }
  }

  return (
    <BottomSheet {...sheetProps} onDismiss={runSelectedAction}>
      {gridActions && <ActionGrid actions={gridActions} onSelect={selectAction} />}
      <Card padding="rows">
        {actions.map((action, index) => (
          <ListRow
            key={index}
            aria-label={action.label}
            accessibilityHint={action.description}
            title={action.label}
            subtitle={action.description}
            icon={gridActions ? undefined : action.icon}
            leading={<Icon icon={action.icon} color="textSecondary" />}
            tone={action.isDestructive ? 'error' : 'accent'}
            isDisabled={action.isDisabled}
            onPress={() => selectAction(action)}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
