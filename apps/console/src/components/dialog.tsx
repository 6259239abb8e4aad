import * as RadixDialog from '@radix-ui/react-dialog';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

import styles from './dialog.module.css';

type DialogProps = {
  trigger: ReactElement;
  title: string;
  description: string;
  isWide?: boolean;
  isOpen?: boolean;
  onOpenChange?: (isOpen: boolean) => void;
  children: ReactNode;
};

export const DialogClose = RadixDialog.Close;

export function Dialog({ trigger, title, description, isWide, isOpen, onOpenChange, children }: DialogProps) {
  return (
    <RadixDialog.Root open={isOpen} onOpenChange={onOpenChange}>
      <RadixDialog.Trigger asChild>{trigger}</RadixDialog.Trigger>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className={styles.scrim}>
          <RadixDialog.Content
            className={clsx(styles.dialog, isWide && styles.wide)}
            // A stray click must not discard a form's text.
            onPointerDownOutside={isWide ? undefined : (event) => event.preventDefault()}
          >
            <div>
              <RadixDialog.Title className={styles.title}>{title}</RadixDialog.Title>
              <RadixDialog.Description className={styles.description}>{description}</RadixDialog.Description>
            </div>
            {children}
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}

export function DialogFooter({ children }: { children: ReactNode }) {
  return <div className={styles.footer}>{children}</div>;
}
