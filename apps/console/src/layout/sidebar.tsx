import { getQueueCountsOptions, type QueueCounts } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import type { IconType } from 'react-icons';
import {
  IoBusinessOutline,
  IoChatbubblesOutline,
  IoCubeOutline,
  IoIdCardOutline,
  IoListOutline,
  IoMapOutline,
  IoPeopleOutline,
  IoPulseOutline,
} from 'react-icons/io5';
import { NavLink } from 'react-router';

import { Logo } from '@/components';

import styles from './sidebar.module.css';

const COUNTS_REFETCH_INTERVAL_MS = 60_000;

type Section = { path: string; label: string; icon: IconType; queue?: keyof QueueCounts; queueLabel?: string };

const SECTIONS: Section[] = [
  { path: '/', label: 'Overview', icon: IoPulseOutline },
  { path: '/jobs', label: 'Jobs', icon: IoCubeOutline, queue: 'unmatchedJobs', queueLabel: 'without a driver' },
  { path: '/applications', label: 'Applications', icon: IoIdCardOutline, queue: 'applications' },
  { path: '/drivers', label: 'Drivers', icon: IoPeopleOutline, queue: 'insuranceRenewals', queueLabel: 'renewing' },
  { path: '/support', label: 'Support', icon: IoChatbubblesOutline, queue: 'waitingThreads' },
  { path: '/payouts', label: 'Payouts', icon: IoBusinessOutline, queue: 'failedPayouts', queueLabel: 'failed' },
  { path: '/service-areas', label: 'Service areas', icon: IoMapOutline },
  { path: '/audit-log', label: 'Audit log', icon: IoListOutline },
];

export function Sidebar() {
  const { data: counts } = useQuery({ ...getQueueCountsOptions(), refetchInterval: COUNTS_REFETCH_INTERVAL_MS });

  return (
    <nav className={styles.sidebar} aria-label="Sections">
      <div className={styles.brand}>
        <Logo />
      </div>
      {SECTIONS.map(({ path, label, icon: Icon, queue, queueLabel = 'waiting' }) => {
        const count = (queue && counts?.[queue]) ?? 0;
        return (
          <NavLink key={path} to={path} end={path === '/'} className={styles.link}>
            <Icon size={20} />
            {label}
            {count > 0 && (
              <span className={styles.count} title={`${count} ${queueLabel}`}>
                {count}
                <span className="visually-hidden"> {queueLabel}</span>
              </span>
            )}
          </NavLink>
        );
      })}
    </nav>
  );
}
