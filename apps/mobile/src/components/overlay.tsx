import { createContext, use, useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View, type ModalProps } from 'react-native';
import { create } from 'zustand';

type Overlay = { id: number; content: ReactNode; dismiss: () => void };

const useOverlayStore = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }));

const OverlayIdContext = createContext<number | null>(null);
const backHandlers = new Map<number, () => void>();
const lockedOverlayIds = new Set<number>();
const modalCloseHandlers = new Set<() => void>();

let nextOverlayId = 0;

/**
 * Shows content above every screen and resolves with the value passed to `close`.
 * Android's back button resolves it with `dismissedResult`.
 */
export function presentOverlay<Result>(
  renderContent: (close: (result: Result) => void) => ReactNode,
  dismissedResult: Result,
): Promise<Result> {
  // A field under the modal would keep the keyboard open over it.
  Keyboard.dismiss();

  return new Promise((resolve) => {
    const id = nextOverlayId++;

    function close(result: Result) {
      useOverlayStore.setState(({ overlays }) => ({
        overlays: overlays.filter((overlay) => overlay.id !== id),
      }));
      resolve(result);
    }

    const overlay = { id, content: renderContent(close), dismiss: () => close(dismissedResult) };
    useOverlayStore.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
  });
}

/** Lets an overlay's content answer Android's back button, instead of being dismissed by it. */
export function useOverlayBackHandler(handler: () => void): void {
  const overlayId = use(OverlayIdContext);

  useEffect(() => {
    if (overlayId === null) return;
    backHandlers.set(overlayId, handler);
    return () => void backHandlers.delete(overlayId);
  }, [handler, overlayId]);
}

/**
 * Exempts the enclosing overlay from `dismissOverlays` while it presents a system screen.
 * iOS would dismiss only that screen, and leave an empty modal that blocks every touch.
 */
export function useOverlayLock(isLocked: boolean): void {
  const overlayId = use(OverlayIdContext);

  useEffect(() => {
    if (!isLocked || overlayId === null) return;
    lockedOverlayIds.add(overlayId);
    return () => void lockedOverlayIds.delete(overlayId);
  }, [isLocked, overlayId]);
}

/** Lets `dismissOverlays` close a modal or a system dialog that a screen shows by itself. */
export function useModalCloseHandler(closeModal: (() => void) | null): void {
  useEffect(() => {
    if (!closeModal) return;
    modalCloseHandlers.add(closeModal);
    return () => void modalCloseHandlers.delete(closeModal);
  }, [closeModal]);
}

/** Closes every unlocked overlay and every screen's own modal, all of which cover the app's root view. */
export function dismissOverlays(): void {
  modalCloseHandlers.forEach((closeModal) => closeModal());
  for (const overlay of useOverlayStore.getState().overlays) {
    if (!lockedOverlayIds.has(overlay.id)) overlay.dismiss();
  }
}

type FullScreenModalProps = ModalProps & {
  onRequestClose: () => void;
  /** Whether `dismissOverlays` calls `onRequestClose`. */
  isDismissible?: boolean;
};

/** A transparent modal that extends under the system bars. */
export function FullScreenModal({ isDismissible = true, ...modalProps }: FullScreenModalProps) {
  useModalCloseHandler(isDismissible ? modalProps.onRequestClose : null);

  return <Modal transparent statusBarTranslucent navigationBarTranslucent {...modalProps} />;
}

/** Renders every overlay in one modal, because iOS cannot present a modal while it dismisses another. */
export function OverlayHost() {
  const overlays = useOverlayStore((state) => state.overlays);
  const topOverlay = overlays.at(-1);
  if (!topOverlay) return null;

  return (
    <FullScreenModal
      isDismissible={false}
      onRequestClose={() => (backHandlers.get(topOverlay.id) ?? topOverlay.dismiss)()}
    >
      {overlays.map((overlay) => (
        <View key={overlay.id} aria-hidden={overlay !== topOverlay} style={StyleSheet.absoluteFill}>
          <OverlayIdContext value={overlay.id}>{overlay.content}</OverlayIdContext>
        </View>
      ))}
    </FullScreenModal>
  );
}
