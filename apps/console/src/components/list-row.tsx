import type { ReactNode } from 'react';
import { Link, type To } from 'react-router';

import styles from './list-row.module.css';
import { TwoLineText } from './text';

type RowContentProps = { leading?: ReactNode; title: string; caption?: string; trailing?: ReactNode };

function RowContent({ leading, title, caption, trailing }: RowContentProps) {
  return (
    <>
      {leading}
      <TwoLineText title={title} caption={caption} />
      <span className={styles.trailing}>{trailing}</span>
    </>
  );
}

export function LinkRow({ to, ...content }: RowContentProps & { to: To }) {
  return (
    <Link to={to} className={styles.row}>
      <RowContent {...content} />
    </Link>
  );
}

export function ButtonRow({ onClick, ...content }: RowContentProps & { onClick: () => void }) {
  return (
    <button type="button" className={styles.row} onClick={onClick}>
      <RowContent {...content} />
    </button>
  );
}
