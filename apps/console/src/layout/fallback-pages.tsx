import { Button, ButtonLink, EmptyState, Page } from '@/components';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <EmptyState
        title="Nothing at this address"
        message="Check the link, or start from the overview."
        action={<ButtonLink to="/">Go to the overview</ButtonLink>}
      />
    </Page>
  );
}

export function CrashPage() {
  return (
    <Page title="Something went wrong">
      <EmptyState
        title="This page stopped working"
        message="Everything you saved is safe. Reload to continue."
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      />
    </Page>
  );
}
