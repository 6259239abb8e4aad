import { hasFailedPayment, type OpsJobSummary } from '@longbed/api-client';
import { getInitials, jobStatusLabels, jobStatusTones, type Tone } from '@longbed/shared';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircleOutline, IoCheckmarkCircleOutline, IoInformationCircleOutline } from 'react-icons/io5';

import styles from './status.module.css';

export type StatusLook = { label: string; tone: Tone };

export function Pill({ label, tone }: StatusLook) {
  return (
    <span className={styles.pill} data-tone={tone}>
      {label}
    </span>
  );
}

export function JobStatusPill({ job }: { job: Pick<OpsJobSummary, 'status' | 'paymentStatus'> }) {
  if (hasFailedPayment(job)) return <Pill label="Payment failed" tone="danger" />;
  return <Pill label={jobStatusLabels[job.status]} tone={jobStatusTones[job.status]} />;
}

const BANNER_ICONS = {
  info: IoInformationCircleOutline,
  success: IoCheckmarkCircleOutline,
  warning: IoAlertCircleOutline,
  danger: IoAlertCircleOutline,
};

type BannerProps = { tone: keyof typeof BANNER_ICONS; action?: ReactNode; children: ReactNode };

export function Banner({ tone, action, children }: BannerProps) {
  const Icon = BANNER_ICONS[tone];
  return (
    <div className={styles.banner} data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon />
      <div>{children}</div>
      {action}
    </div>
  );
}

export function Avatar({ name }: { name: string }) {
  return (
    <span className={styles.avatar} data-tone="accent" aria-hidden>
      {getInitials(name)}
    </span>
  );
}

export function IconTile({ icon: Icon, tone, isLarge }: { icon: IconType; tone: Tone; isLarge?: boolean }) {
  return (
    <span className={clsx(styles.tile, isLarge && styles.large)} data-tone={tone}>
      <Icon size={isLarge ? 28 : undefined} />
    </span>
  );
}
