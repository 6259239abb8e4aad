import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/theme';

import { Button } from './button';
import { IconTile, type IconName } from './icon';
import { ListRow } from './list-row';
import { ModalPanel } from './modal-panel';
import { presentOverlay, useOverlayLock } from './overlay';

export type SheetAction = {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /**
   * Keeps the sheet open until `onPress` settles. A system picker or share sheet needs this,
   * because iOS cannot present one while it dismisses a modal.
   */
  presentsSystemScreen?: boolean;
  onPress: () => unknown;
};

type ActionSheetOptions = { title?: string; message?: string; actions: SheetAction[] };

function ActionSheet({ title, message, actions, onClose }: ActionSheetOptions & { onClose: () => void }) {
  const { colors } = useTheme();
  const [pendingAction, setPendingAction] = useState<SheetAction>();
  useOverlayLock(pendingAction !== undefined);

  async function runAction(action: SheetAction) {
    if (pendingAction) return;
    if (action.presentsSystemScreen) setPendingAction(action);
    else onClose();
    try {
      await action.onPress();
    } finally {
      onClose();
    }
  }

  return (
    <ModalPanel variant="sheet" title={title} message={message} onClose={onClose}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            accessibilityLabel={action.label}
            leading={action.icon && <IconTile name={action.icon} tone={action.isDestructive ? 'danger' : undefined} />}
            trailing={action === pendingAction && <ActivityIndicator color={colors.textSecondary} />}
            hasDivider={index < actions.length - 1}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
      <Button label="Close" variant="outline" onPress={onClose} />
    </ModalPanel>
  );
}

/** Offers `actions` in a bottom sheet. Resolves when the sheet closes. */
export function showActionSheet(options: ActionSheetOptions): Promise<void> {
  return presentOverlay<void>((close) => <ActionSheet {...options} onClose={() => close()} />, undefined);
}
