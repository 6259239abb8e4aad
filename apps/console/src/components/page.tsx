import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Row } from './layout';
import styles from './page.module.css';
import { StaleDataBanner } from './stale-data-banner';
import { Text, TextLink } from './text';

type PageProps = {
  title: string;
  subtitle?: string;
  breadcrumb?: { label: string; to: string; current?: string };
  badge?: ReactNode;
  actions?: ReactNode;
  /** Fits the page to the window, so that its table or panes scroll instead. */
  isFullHeight?: boolean;
  children: ReactNode;
};

export function Page({ title, subtitle, breadcrumb, badge, actions, isFullHeight, children }: PageProps) {
  return (
    <div className={clsx(styles.page, isFullHeight && styles.fullHeight)}>
      <title>{`${title} · Longbed Ops`}</title>
      <div className={styles.header}>
        <div className={styles.titles}>
          {breadcrumb && (
            <Text variant="caption">
              <TextLink to={breadcrumb.to}>{breadcrumb.label}</TextLink>
              {breadcrumb.current && ` / ${breadcrumb.current}`}
            </Text>
          )}
          <Row>
            <h1>{title}</h1>
            {badge}
          </Row>
          {subtitle && <Text tone="neutral">{subtitle}</Text>}
        </div>
        <Row canWrap>{actions}</Row>
      </div>
      <StaleDataBanner />
      {children}
    </div>
  );
}
