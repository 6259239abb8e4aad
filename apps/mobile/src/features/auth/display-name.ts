import { zUpdateUserRequest } from '@longbed/api-client';
import { z } from 'zod';

const serverRule = zUpdateUserRequest.shape.displayName;

export const MAX_DISPLAY_NAME_LENGTH = serverRule.maxLength ?? undefined;

export const displayNameFormSchema = z.object({
  displayName: z.string().trim().min(1, 'Enter your name.').pipe(serverRule),
});
