import { getMeOptions, getOpsConfigOptions, type UserResponse } from '@longbed/api-client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components';
import { formatContact } from '@/format';
import { ConsoleLayout } from '@/layout/console-layout';
import { SessionContext } from '@/session/session-context';
import { useSessionStore } from '@/session/session-store';
import { useSignOut } from '@/session/use-sign-out';

import { AuthPanel, SplashScreen } from './auth-panel';
import { SignInPage } from './sign-in-page';

function PendingPage({ query: { error, refetch } }: { query: UseQueryResult<unknown, unknown> }) {
  if (!error) return <SplashScreen />;
  return (
    <AuthPanel title="The console didn’t load" message={getErrorMessage(error)}>
      <Button variant="primary" onClick={() => refetch()}>
        Retry
      </Button>
    </AuthPanel>
  );
}

function NoAccessPage({ user }: { user: UserResponse }) {
  const signOut = useSignOut();
  const message = `${formatContact(user)} isn’t on the ops team. Ask whoever runs Longbed to add it.`;
  return (
    <AuthPanel title="No ops access" message={message}>
      <Button isLoading={signOut.isPending} onClick={() => signOut.mutate()}>
        Use another account
      </Button>
    </AuthPanel>
  );
}

function RoleGate({ token }: { token: string }) {
  const userQuery = useQuery(getMeOptions());
  const { data: user } = userQuery;
  const isAgent = Boolean(user?.roles.includes('ops'));
  const configQuery = useQuery({ ...getOpsConfigOptions(), enabled: isAgent });

  if (!user) return <PendingPage query={userQuery} />;
  if (!isAgent) return <NoAccessPage user={user} />;
  if (!configQuery.data) return <PendingPage query={configQuery} />;
  return (
    <SessionContext value={{ agent: user, timezone: configQuery.data.timezone }}>
      <ConsoleLayout token={token} />
    </SessionContext>
  );
}

/** Shows sign-in in place of any page, so that a link opens where it pointed afterwards. */
export function SessionGate() {
  const token = useSessionStore((state) => state.token);
  return token ? <RoleGate key={token} token={token} /> : <SignInPage />;
}
