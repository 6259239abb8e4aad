import { client } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';

import { Section } from './controls';

type TestLogin = { role: string; email: string };

const CODE_POLL_INTERVAL_MS = 1500;
const ROLE_LABELS: Record<string, string> = { customer: 'Customer', driver: 'Driver', ops: 'Ops, in the console' };

function LoginRow({ role, email }: TestLogin) {
  const { data: code } = useQuery({
    queryKey: ['sign-in-code', email],
    queryFn: async () => {
      const params = { identifier: email };
      const { data } = await client.instance.get<{ code: string | null }>('/dev/sign-in-code', { params });
      return data.code;
    },
    refetchInterval: CODE_POLL_INTERVAL_MS,
  });
  return (
    <div className="login">
      <div>
        <strong>{ROLE_LABELS[role]}</strong>
        <span>{email}</span>
      </div>
      <output aria-label={`Code for ${email}`}>{code}</output>
    </div>
  );
}

export function LoginsSection() {
  const { data: logins, isError } = useQuery({
    queryKey: ['test-logins'],
    queryFn: async () => (await client.instance.get<TestLogin[]>('/dev/logins')).data,
  });
  return (
    <Section title="Test logins">
      {logins?.map((login) => (
        <LoginRow key={login.email} {...login} />
      ))}
      <p>
        {isError ? 'The API is not answering. Start it with npm run dev.' : 'The code appears here after Send code.'}
      </p>
    </Section>
  );
}
