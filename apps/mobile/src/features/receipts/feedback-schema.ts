import type { TipOptions } from '@longbed/api-client';
import { formatPrice, parseMoney } from '@longbed/shared';
import { z } from 'zod';

export const MAX_COMMENT_LENGTH = 500;

const feedbackFields = z.object({
  /** 0 until a star is tapped. */
  stars: z.number(),
  comment: z.string().trim(),
  /** A preset's percent, a typed amount, or no tip. */
  tipChoice: z.union([z.number(), z.literal('custom'), z.null()]),
  customTip: z.string(),
});

export type Feedback = z.infer<typeof feedbackFields>;

export const EMPTY_FEEDBACK: Feedback = { stars: 0, comment: '', tipChoice: null, customTip: '' };

/** Returns why `text` is not a tip, in the user's words. */
function findCustomTipError(text: string, maxCents: number): string | undefined {
  const cents = parseMoney(text);
  if (/^[\s$]*[-−]/.test(text)) return 'A tip can’t be negative.';
  if (cents === null) return 'Enter an amount in dollars, like 10 or 12.50.';
  return cents > maxCents ? `The most you can tip is ${formatPrice(maxCents)}.` : undefined;
}

/** Returns 0 for no tip, and for a typed amount that is not valid yet. */
export function getTipCents({ tipChoice, customTip }: Feedback, options: TipOptions | null): number {
  if (!options) return 0;
  if (tipChoice === 'custom') {
    return findCustomTipError(customTip, options.maxCents) ? 0 : (parseMoney(customTip) ?? 0);
  }
  return options.presets.find(({ percent }) => percent === tipChoice)?.amountCents ?? 0;
}

export function createFeedbackSchema(options: TipOptions | null) {
  return feedbackFields.superRefine(({ stars, comment, tipChoice, customTip }, context) => {
    const tipError = options && tipChoice === 'custom' && findCustomTipError(customTip, options.maxCents);
    if (tipError) context.addIssue({ code: 'custom', path: ['customTip'], message: tipError });
    if (comment && stars === 0) {
      // An error on the text field focuses it, which scrolls the stars into view.
      context.addIssue({ code: 'custom', path: ['comment'], message: 'Tap a star to send your comment.' });
    }
  });
}
