import { zCreateJobRequest, zSizeTier } from '@longbed/api-client';
import { z } from 'zod';

const { itemDescription, note } = zCreateJobRequest.shape;

const MIN_DESCRIPTION_LENGTH = itemDescription.minLength ?? 0;
const MAX_DESCRIPTION_LENGTH = itemDescription.maxLength ?? Infinity;
const MAX_NOTE_LENGTH = note.unwrap().unwrap().maxLength ?? Infinity;

export const itemSchema = z.object({
  itemDescription: z
    .string()
    .trim()
    .max(MAX_DESCRIPTION_LENGTH, `Keep it to ${MAX_DESCRIPTION_LENGTH} characters.`)
    // The server counts code points, and an emoji is two UTF-16 units.
    .refine(
      (text) => Array.from(text).length >= MIN_DESCRIPTION_LENGTH,
      `Say what it is, in ${MIN_DESCRIPTION_LENGTH} characters or more.`,
    ),
  sizeTier: zSizeTier.nullable().refine((sizeTier): boolean => sizeTier !== null, 'Choose a size.'),
  note: z.string().trim().max(MAX_NOTE_LENGTH, `Keep it to ${MAX_NOTE_LENGTH} characters.`),
  hasLiftingHelp: z.boolean(),
});
