import { signOut } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';

import { endSession } from './session-store';

/** Revokes the session. The browser forgets the token even when the server is unreachable. */
export function useSignOut() {
  return useMutation({ mutationFn: () => signOut({ body: {} }), onSettled: endSession });
}
