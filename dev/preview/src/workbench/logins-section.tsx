import { client } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';

import { API_URL } from '../config';
import { Section } from './controls';

type TestLogin = { role: string; email: string; code: string | null };

const POLL_INTERVAL_MS = 1500;
const ROLE_LABELS: Record<string, string> = { customer: 'Customer', driver: 'Driver', ops: 'Ops, in the console' };

export function LoginsSection() {
  const { data: logins, isError } = useQuery({
    queryKey: ['test-logins'],
    queryFn: async () => (await client.instance.get<{ items: TestLogin[] }>(`${API_URL}/dev/logins`)).data.items,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <Section title="Test logins">
      {logins?.map(({ role, email, code }) => (
        <div key={email} className="login">
          <div>
            <strong>{ROLE_LABELS[role]}</strong>
            <span>{email}</span>
          </div>
          <output aria-label={`Code for ${email}`}>{code}</output>
        </div>
      ))}
      <p>
        {isError ? 'The API is not answering. Start it with npm run dev.' : 'The code appears here after Send code.'}
      </p>
    </Section>
  );
}
