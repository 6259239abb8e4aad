import { getMeOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';

import { Button, ErrorState, Skeleton } from '@/components';
import { formatContact } from '@/format';
import { ConsoleLayout } from '@/layout/console-layout';
import { AgentContext } from '@/session/agent-context';
import { useSessionStore } from '@/session/session-store';
import { useSignOut } from '@/session/use-sign-out';

import { AuthPanel } from './auth-panel';
import { SignInPage } from './sign-in-page';

function RoleGate({ token }: { token: string }) {
  const { data: user, error, refetch } = useQuery(getMeOptions());
  const signOut = useSignOut();

  if (!user && error) {
    return (
      <AuthPanel title="Ops console">
        <ErrorState error={error} onRetry={() => refetch()} />
      </AuthPanel>
    );
  }
  if (!user) return <Skeleton height={60} />;
  if (!user.roles.includes('ops')) {
    const message = `${formatContact(user)} isn’t on the ops team. Ask whoever runs Longbed to add it.`;
    return (
      <AuthPanel title="No ops access" message={message}>
        <Button isLoading={signOut.isPending} onClick={() => signOut.mutate()}>
          Use another account
        </Button>
      </AuthPanel>
    );
  }
  return (
    <AgentContext value={user}>
      <ConsoleLayout token={token} />
    </AgentContext>
  );
}

/** Shows sign-in in place of any page, so that a link opens where it pointed afterwards. */
export function SessionGate() {
  const token = useSessionStore((state) => state.token);
  return token ? <RoleGate key={token} token={token} /> : <SignInPage />;
}
