import { View } from 'react-native';

import { Button } from './button';
import { IconTile, type IconName } from './icon';
import { ListRow } from './list-row';
import { ModalPanel } from './modal-panel';
import { presentOverlay } from './overlay';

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

async function runAction(action: SheetAction, close: () => void): Promise<void> {
  if (!action.presentsSystemScreen) {
    close();
  }
  try {
    await action.onPress();
  } finally {
    close();
  }
}

/** Offers `actions` in a bottom sheet. Resolves when the sheet closes. */
export function showActionSheet({ title, message, actions }: ActionSheetOptions): Promise<void> {
  return presentOverlay<void>(
    (close) => (
      <ModalPanel variant="sheet" title={title} message={message} onClose={() => close()}>
        <View>
          {actions.map((action, index) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              titleColor={action.isDestructive ? 'danger' : 'text'}
              accessibilityLabel={action.label}
              leading={
                action.icon && <IconTile name={action.icon} tone={action.isDestructive ? 'danger' : undefined} />
              }
              hasDivider={index < actions.length - 1}
              onPress={() => runAction(action, close)}
            />
          ))}
        </View>
        <Button label="Close" variant="outline" onPress={() => close()} />
      </ModalPanel>
    ),
    undefined,
  );
}
