import type { ReactNode } from 'react';

import truckUrl from '@/assets/truck-medium.svg';
import { Logo, Pill, Row, Stack, Text } from '@/components';

import styles from './auth-panel.module.css';

export function AuthPanel({ title, message, children }: { title: string; message: string; children: ReactNode }) {
  return (
    <main className={styles.backdrop}>
      <title>{`${title} · Longbed Ops`}</title>
      <div className={styles.panel}>
        <div className={styles.banner}>
          <Row>
            <Logo />
            <Pill tone="accent" label="Ops" />
          </Row>
          <img src={truckUrl} alt="" width={170} height={92} />
        </div>
        <div className={styles.body}>
          <Stack gap={4}>
            <h1>{title}</h1>
            <Text tone="neutral">{message}</Text>
          </Stack>
          {children}
        </div>
      </div>
    </main>
  );
}

export function SplashScreen() {
  return (
    <div className={styles.backdrop} role="status" aria-label="Loading" aria-busy>
      <title>Longbed Ops</title>
      <Logo />
    </div>
  );
}
