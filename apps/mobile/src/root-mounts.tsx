import { ChatSync } from '@/features/chat/components/chat-sync';
import { BookingRecovery } from '@/features/booking/components/booking-recovery';
import { DriverRuntime } from '@/features/driver/components/driver-runtime';
import { EarningsSync } from '@/features/earnings/components/earnings-sync';
import { NotificationCenter } from '@/features/notifications/notification-center';
import { QueueRunner } from '@/features/offline-queue/components/queue-runner';
import { ServerSync } from '@/realtime/server-sync';

/** Mounted above every screen while a user is signed in and navigation is ready. */
export function RootMounts() {
  return (
    <>
      <ServerSync />
      <QueueRunner />
      <ChatSync />
      <EarningsSync />
      <BookingRecovery />
      <NotificationCenter />
      <DriverRuntime />
    </>
  );
}
