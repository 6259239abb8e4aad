import { clsx } from 'clsx';
import type { ComponentProps } from 'react';
import type { IconType } from 'react-icons';
import { Link, type LinkProps } from 'react-router';

import styles from './button.module.css';

type ButtonLook = { variant?: 'primary' | 'outline' | 'text' | 'danger'; isSmall?: boolean; icon?: IconType };

function getClassName({ variant = 'outline', isSmall }: ButtonLook): string {
  return clsx(styles.button, styles[variant], isSmall && styles.small);
}

export type ButtonProps = ComponentProps<'button'> & ButtonLook & { isLoading?: boolean };

export function Button({ variant, isSmall, icon: Icon, isLoading, onClick, children, ...props }: ButtonProps) {
  return (
    <button
      type="button"
      className={getClassName({ variant, isSmall })}
      // The `disabled` attribute would drop the keyboard focus.
      aria-disabled={isLoading}
      onClick={isLoading ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {isLoading ? <span className={styles.spinner} /> : Icon && <Icon />}
      {children}
    </button>
  );
}

export function ButtonLink({ variant, isSmall, ...props }: LinkProps & Omit<ButtonLook, 'icon'>) {
  return <Link className={getClassName({ variant, isSmall })} {...props} />;
}

type IconButtonProps = ComponentProps<'button'> & { icon: IconType; label: string };

export function IconButton({ icon: Icon, label, ...props }: IconButtonProps) {
  return (
    <button type="button" className={clsx(styles.button, styles.icon)} aria-label={label} title={label} {...props}>
      <Icon />
    </button>
  );
}
