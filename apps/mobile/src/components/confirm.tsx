import { Button } from './button';
import { Stack } from './layout';
import { ModalPanel } from './modal-panel';
import { presentOverlay } from './overlay';

type ConfirmOptions = {
  title: string;
  message?: string;
  /** Names the action and any cost: "Cancel and pay $10". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Asks in a dialog. Resolves with false when the user declines or dismisses it. */
export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = false,
}: ConfirmOptions): Promise<boolean> {
  return presentOverlay<boolean>(
    (close) => (
      <ModalPanel variant="dialog" title={title} message={message} onClose={() => close(false)}>
        <Stack gap="sm">
          <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => close(true)} />
          <Button label={cancelLabel} variant="outline" onPress={() => close(false)} />
        </Stack>
      </ModalPanel>
    ),
    false,
  );
}
