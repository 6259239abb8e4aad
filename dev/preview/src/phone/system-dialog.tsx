import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

type SystemDialog = { title: string; cancelLabel: string; confirmLabel: string; content?: ReactNode };

/** Shows a prompt of the operating system above the app. Resolves to its form's data, or null when cancelled. */
export function showSystemDialog({
  title,
  cancelLabel,
  confirmLabel,
  content,
}: SystemDialog): Promise<FormData | null> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = title;
  // An open modal of the app would otherwise pull the focus back to itself.
  ([...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body).append(dialog);
  const root = createRoot(dialog);
  root.render(
    <form method="dialog">
      <p>{title}</p>
      {content}
      <button type="button" onClick={() => dialog.close()}>
        {cancelLabel}
      </button>
      <button value="confirm">{confirmLabel}</button>
    </form>,
  );
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      resolve(dialog.returnValue === 'confirm' ? new FormData(dialog.querySelector('form')!) : null);
      root.unmount();
      dialog.remove();
    });
  });
}
