import { useEffect, useRef } from 'react';
import { Outlet, useLocation } from 'react-router';

import { useLiveUpdates } from '@/api/use-live-updates';
import { Pill, Row } from '@/components';
import { GlobalSearch } from '@/features/search/global-search';

import { AccountMenu } from './account-menu';
import styles from './console-layout.module.css';
import { Sidebar } from './sidebar';

export function ConsoleLayout({ token }: { token: string }) {
  const connectionState = useLiveUpdates(token);
  const mainRef = useRef<HTMLElement>(null);
  const { pathname } = useLocation();

  useEffect(() => {
    mainRef.current?.scrollTo(0, 0);
  }, [pathname]);

  return (
    <div className={styles.layout}>
      <a className={styles.skipLink} href="#content">
        Skip to content
      </a>
      <Sidebar />
      <header className={styles.topBar}>
        <GlobalSearch />
        <Row>
          <span role="status">
            {connectionState === 'reconnecting' && <Pill tone="warning" label="Reconnecting" />}
          </span>
          <AccountMenu />
        </Row>
      </header>
      <main id="content" ref={mainRef} className={styles.content} tabIndex={-1}>
        <Outlet />
      </main>
    </div>
  );
}
