import { useEffect, useRef } from 'react';
import { Outlet, useLocation, useNavigationType } from 'react-router';

import { useLiveUpdates } from '@/api/use-live-updates';
import { Pill, Row, Text } from '@/components';
import { GlobalSearch } from '@/features/search/global-search';
import { formatTimezone } from '@/format';
import { useSession } from '@/session/session-context';

import { AccountMenu } from './account-menu';
import styles from './console-layout.module.css';
import { Sidebar } from './sidebar';

export function ConsoleLayout({ token }: { token: string }) {
  const connectionState = useLiveUpdates(token);
  const { timezone } = useSession();
  const mainRef = useRef<HTMLElement>(null);
  const { pathname } = useLocation();
  const navigationType = useNavigationType();

  useEffect(() => {
    mainRef.current?.scrollTo(0, 0);
  }, [pathname]);

  useEffect(() => {
    // The link that led here is gone, which would leave the keyboard and screen readers at the top of the document.
    if (navigationType === 'PUSH' && document.activeElement === document.body) mainRef.current?.focus();
  }, [pathname, navigationType]);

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
          <span className={styles.timezone}>
            <Text variant="caption">Times are in {formatTimezone(timezone)}</Text>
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
