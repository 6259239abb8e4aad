import type { Tone } from '@longbed/shared';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';

import styles from './text.module.css';

type TextProps = {
  variant?: 'body' | 'strong' | 'heading' | 'caption' | 'mono';
  tone?: Tone;
  isTruncated?: boolean;
  children: ReactNode;
};

export function Text({ variant = 'body', tone, isTruncated, children }: TextProps) {
  return (
    <span
      className={clsx(styles.text, styles[variant], isTruncated && styles.truncated)}
      data-tone={tone}
      title={isTruncated && typeof children === 'string' ? children : undefined}
    >
      {children}
    </span>
  );
}

/** A title over a caption, each on one line. */
export function TwoLineText({ title, caption }: { title: ReactNode; caption?: ReactNode }) {
  return (
    <span className={styles.twoLines}>
      <Text isTruncated>{title}</Text>
      <Text variant="caption" isTruncated>
        {caption}
      </Text>
    </span>
  );
}

export function TextLink(props: LinkProps) {
  return <Link className={styles.link} {...props} />;
}
