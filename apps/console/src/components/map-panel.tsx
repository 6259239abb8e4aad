import type { WebMapProps } from '@longbed/web-map';
import { lazy, Suspense, type ReactNode } from 'react';

import { API_URL } from '@/api/api-url';
import { useColorScheme } from '@/theme/use-color-scheme';

import styles from './map-panel.module.css';

const WebMap = lazy(async () => ({ default: (await import('@longbed/web-map')).WebMap }));

// Keeps the camera from putting a marker under the legend.
const LEGEND_PADDING = { top: 32, right: 0, bottom: 0, left: 0 };

export type LegendEntry = { label: string; color: 'accent' | 'info' | 'success' };

type MapPanelProps = Omit<WebMapProps, 'apiUrl' | 'colorScheme'> & {
  height: number;
  legend?: LegendEntry[];
  children?: ReactNode;
};

export function MapPanel({ height, legend = [], children, ...mapProps }: MapPanelProps) {
  const colorScheme = useColorScheme();

  return (
    <div className={styles.panel} style={{ height }}>
      <Suspense fallback={<div aria-busy />}>
        <WebMap
          apiUrl={API_URL}
          colorScheme={colorScheme}
          padding={legend.length > 0 ? LEGEND_PADDING : undefined}
          {...mapProps}
        />
      </Suspense>
      {legend.length > 0 && (
        <ul className={styles.legend} aria-label="Map legend">
          {legend.map(({ label, color }) => (
            <li key={label}>
              <span style={{ background: `var(--${color})` }} />
              {label}
            </li>
          ))}
        </ul>
      )}
      {children}
    </div>
  );
}
