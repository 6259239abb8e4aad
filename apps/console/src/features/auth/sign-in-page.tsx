import { zodResolver } from '@hookform/resolvers/zod';
import { requestCodeMutation, verifyCodeMutation, zVerifyCodeRequest } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { toast } from 'sonner';
import { z } from 'zod';

import { Button, ErrorBanner, Row, Stack, TextField } from '@/components';
import { formatPhone } from '@/format';
import { startSession } from '@/session/session-store';

import { AuthPanel } from './auth-panel';

const identifierSchema = z.object({ identifier: z.string().trim().min(1, 'Enter your email or phone number.') });
const codeSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, ''))
    .refine((code) => zVerifyCodeRequest.shape.code.safeParse(code).success, 'Enter all 6 digits.'),
});

function IdentifierStep({ onSent }: { onSent: (identifier: string) => void }) {
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(identifierSchema) });
  const request = useMutation({ ...requestCodeMutation(), onSuccess: ({ identifier }) => onSent(identifier) });

  return (
    <AuthPanel title="Sign in" message="We’ll send you a 6-digit code.">
      <form noValidate onSubmit={handleSubmit((body) => request.mutate({ body }))}>
        <Stack>
          <TextField
            label="Email or phone"
            autoComplete="username"
            autoFocus
            error={formState.errors.identifier?.message}
            {...register('identifier')}
          />
          <ErrorBanner error={request.error} />
          <Button type="submit" variant="primary" isLoading={request.isPending}>
            Send code
          </Button>
        </Stack>
      </form>
    </AuthPanel>
  );
}

function CodeStep({ identifier, onBack }: { identifier: string; onBack: () => void }) {
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(codeSchema) });
  const verify = useMutation({ ...verifyCodeMutation(), onSuccess: ({ token }) => startSession(token) });
  const resend = useMutation({
    ...requestCodeMutation(),
    onMutate: verify.reset,
    onSuccess: () => toast.success('We sent a new code'),
  });

  return (
    <AuthPanel title="Enter your code" message={`We sent it to ${formatPhone(identifier)}.`}>
      <form noValidate onSubmit={handleSubmit(({ code }) => verify.mutate({ body: { identifier, code } }))}>
        <Stack>
          <TextField
            label="6-digit code"
            autoComplete="one-time-code"
            inputMode="numeric"
            autoFocus
            error={formState.errors.code?.message}
            {...register('code')}
          />
          <ErrorBanner error={verify.error ?? resend.error} />
          <Button type="submit" variant="primary" isLoading={verify.isPending}>
            Sign in
          </Button>
          <Row isSpread canWrap gap={0}>
            <Button variant="text" isSmall onClick={onBack}>
              Use another account
            </Button>
            <Button
              variant="text"
              isSmall
              isLoading={resend.isPending}
              onClick={() => resend.mutate({ body: { identifier } })}
            >
              Send a new code
            </Button>
          </Row>
        </Stack>
      </form>
    </AuthPanel>
  );
}

export function SignInPage() {
  const [identifier, setIdentifier] = useState<string>();
  if (!identifier) return <IdentifierStep onSent={setIdentifier} />;
  return <CodeStep identifier={identifier} onBack={() => setIdentifier(undefined)} />;
}
