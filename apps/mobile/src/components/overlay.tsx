import { Fragment, type ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { create } from 'zustand';

type Overlay = { id: number; content: ReactNode; dismiss: () => void };

const useOverlayStore = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }));

let nextOverlayId = 0;

/**
 * Shows content above every screen and resolves with the value passed to `close`.
 * Android's back button resolves it with `dismissedResult`.
 */
export function presentOverlay<Result>(
  renderContent: (close: (result: Result) => void) => ReactNode,
  dismissedResult: Result,
): Promise<Result> {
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

export function dismissOverlays(): void {
  useOverlayStore.getState().overlays.forEach((overlay) => overlay.dismiss());
}

/** A transparent modal that extends under the system bars. */
export function FullScreenModal(modalProps: ModalProps) {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent {...modalProps} />;
}

/**
 * Renders the newest overlay. All overlays share one modal, because iOS cannot present a modal
 * while it dismisses another.
 */
export function OverlayHost() {
  const overlay = useOverlayStore(({ overlays }) => overlays.at(-1));
  if (!overlay) {
    return null;
  }

  return (
    <FullScreenModal onRequestClose={overlay.dismiss}>
      <Fragment key={overlay.id}>{overlay.content}</Fragment>
    </FullScreenModal>
  );
}
