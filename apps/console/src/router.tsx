import { createBrowserRouter } from 'react-router';

import { AreaPage } from './features/areas/area-page';
import { AuditPage } from './features/audit/audit-page';
import { SessionGate } from './features/auth/session-gate';
import { ApplicationsPage } from './features/drivers/applications-page';
import { DriverPage } from './features/drivers/driver-page';
import { DriversPage } from './features/drivers/drivers-page';
import { JobPage } from './features/jobs/job-page';
import { JobsPage } from './features/jobs/jobs-page';
import { OverviewPage } from './features/overview/overview-page';
import { PayoutPage } from './features/payouts/payout-page';
import { PayoutsPage } from './features/payouts/payouts-page';
import { SupportPage } from './features/support/support-page';
import { CrashPage, NotFoundPage } from './layout/fallback-pages';

const pageRoutes = [
  { index: true, Component: OverviewPage },
  { path: 'jobs', Component: JobsPage },
  { path: 'jobs/:jobId', Component: JobPage },
  { path: 'applications', Component: ApplicationsPage },
  { path: 'applications/:driverId', Component: DriverPage },
  { path: 'drivers', Component: DriversPage },
  { path: 'drivers/:driverId', Component: DriverPage },
  { path: 'support/:threadId?', Component: SupportPage },
  { path: 'payouts', Component: PayoutsPage },
  { path: 'payouts/:payoutId', Component: PayoutPage },
  { path: 'service-areas/:areaId?', Component: AreaPage },
  { path: 'audit-log', Component: AuditPage },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [{ Component: SessionGate, children: [{ ErrorBoundary: CrashPage, children: pageRoutes }] }],
  { basename: import.meta.env.BASE_URL },
);
