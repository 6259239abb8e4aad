import { zodResolver } from '@hookform/resolvers/zod';
import { isRetryableError } from '@longbed/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { toast } from 'sonner';
import { z } from 'zod';

import { ReasonField } from './action-fields';
import { Button } from './button';
import { Dialog, DialogClose, DialogFooter } from './dialog';
import { reasonSchema } from './form-schemas';
import { Stack } from './layout';
import { ErrorBanner } from './states';

type FormText = Record<string, string>;

type ActionFormProps<Values extends object> = {
  schema: z.ZodType<Values, FormText>;
  defaultValues: FormText;
  /** A function receives the fields' current text, so that the button can name an amount. */
  confirmLabel: string | ((text: Partial<FormText>) => string);
  children?: ReactNode;
};

type DialogText = { trigger: ReactElement; title: string; description: string };

type ActionRequest<Values> = {
  successMessage: string;
  /** `requestId` is an idempotency key. It stays the same until the server gives a definite answer. */
  onConfirm: (values: Values, requestId: string) => Promise<unknown>;
};

type ActionState<Values> = { action: UseMutationResult<unknown, Error, Values> };

function ActionForm<Values extends object>(props: ActionFormProps<Values> & ActionState<Values>) {
  const { schema, defaultValues, confirmLabel, action, children } = props;
  const form = useForm<FormText, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const text = useWatch({ control: form.control });

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={form.handleSubmit((values) => action.mutate(values))}>
        <Stack>
          {children}
          <ErrorBanner error={action.error} />
          <DialogFooter>
            <DialogClose asChild>
              <Button variant="text" disabled={action.isPending}>
                Go back
              </Button>
            </DialogClose>
            <Button type="submit" variant="primary" isLoading={action.isPending}>
              {typeof confirmLabel === 'string' ? confirmLabel : confirmLabel(text)}
            </Button>
          </DialogFooter>
        </Stack>
      </form>
    </FormProvider>
  );
}

/** Confirms an ops action with a form. A refusal is shown in the dialog, which keeps what was typed. */
export function ActionDialog<Values extends object>(
  props: DialogText & ActionFormProps<Values> & ActionRequest<Values>,
) {
  const { trigger, title, description, successMessage, onConfirm, ...formProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  // The form unmounts on close. The key outlives it, so that reopening after a timeout cannot act twice.
  const [requestId, setRequestId] = useState(() => crypto.randomUUID());
  const action = useMutation({
    mutationFn: (values: Values) => onConfirm(values, requestId),
    onSuccess: () => {
      toast.success(successMessage);
      setIsOpen(false);
    },
    onSettled: (_, error) => {
      if (!error || !isRetryableError(error)) setRequestId(crypto.randomUUID());
    },
  });

  function handleOpenChange(shouldOpen: boolean): void {
    // Closing while the request is pending would hide its refusal.
    if (action.isPending) return;
    action.reset();
    setIsOpen(shouldOpen);
  }

  return (
    <Dialog trigger={trigger} title={title} description={description} isOpen={isOpen} onOpenChange={handleOpenChange}>
      <ActionForm {...formProps} action={action} />
    </Dialog>
  );
}

type SimpleDialogProps = DialogText & { confirmLabel: string; successMessage: string };

export function ConfirmDialog(props: SimpleDialogProps & { onConfirm: () => Promise<unknown> }) {
  return <ActionDialog schema={z.object({})} defaultValues={{}} {...props} />;
}

type ReasonDialogProps = SimpleDialogProps & {
  hint?: string;
  onConfirm: (body: { reason: string }) => Promise<unknown>;
};

export function ReasonDialog({ hint, ...props }: ReasonDialogProps) {
  return (
    <ActionDialog schema={z.object({ reason: reasonSchema })} defaultValues={{ reason: '' }} {...props}>
      <ReasonField hint={hint} />
    </ActionDialog>
  );
}
