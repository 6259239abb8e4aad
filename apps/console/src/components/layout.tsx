import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import styles from './layout.module.css';

type BoxProps = { gap?: number; children: ReactNode };

export function Stack({ gap = 16, children }: BoxProps) {
  return (
    <div className={styles.stack} style={{ gap }}>
      {children}
    </div>
  );
}

export function Row({ gap = 12, isSpread, canWrap, children }: BoxProps & { isSpread?: boolean; canWrap?: boolean }) {
  return (
    <div className={clsx(styles.row, isSpread && styles.spread, canWrap && styles.wrapping)} style={{ gap }}>
      {children}
    </div>
  );
}

/** A wide column and a narrow one, which stack in a narrow window, and sooner when the wide one has a table. */
export function Columns({ hasTable, children }: { hasTable?: boolean; children: ReactNode }) {
  return <div className={clsx(styles.columns, hasTable && styles.withTable)}>{children}</div>;
}

type CardProps = { title?: string; action?: ReactNode; children: ReactNode };

export function Card({ title, action, children }: CardProps) {
  return (
    <section className={styles.card} aria-label={title}>
      {title && (
        <Row isSpread>
          <h2 className={styles.cardTitle}>{title}</h2>
          {action}
        </Row>
      )}
      {children}
    </section>
  );
}

type Fact = { label: string; value: ReactNode };
type FactListProps = { facts: (Fact | false | null | undefined | '')[]; isNumeric?: boolean };

/** Labels with their values. A falsy entry is skipped. */
export function FactList({ facts, isNumeric }: FactListProps) {
  return (
    <dl className={clsx(styles.facts, isNumeric && styles.numeric)}>
      {facts.map(
        (fact, index) =>
          fact && (
            <div key={index}>
              <dt>{fact.label}</dt>
              <dd>{fact.value}</dd>
            </div>
          ),
      )}
    </dl>
  );
}
