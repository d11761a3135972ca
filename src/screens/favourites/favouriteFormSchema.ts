import { object, string, type ObjectSchema } from 'yup';

import {
  MAX_FAVOURITE_NAME_LENGTH,
  type Favourite,
  type FavouriteFields,
} from '../../domain/favourites/favourite';
import type { Network } from '../../domain/network';
import { parsePaymentInput } from '../../domain/payment-input/parsePaymentInput';
import { formatReusableTarget } from '../../domain/payment-input/reusableTarget';
import type { Result } from '../../domain/result';
import { sanitizeText } from '../../domain/text/sanitizeText';
import { INPUT_ERROR_MESSAGES } from '../shared/describePaymentError';

const INVOICE_MESSAGE = 'An invoice can be paid only once. Ask for a Lightning address instead.';
const TARGET_ERROR_MESSAGES = {
  ...INPUT_ERROR_MESSAGES,
  unrecognized: 'Enter a Lightning address, like name@example.com.',
  expired_invoice: INVOICE_MESSAGE,
};

/** Returns the canonical target, or the message to show beside the field. */
function parseTarget(text: string, network: Network, others: Favourite[]): Result<string, string> {
  const input = parsePaymentInput(text, { network, nowMs: Date.now() });
  if (!input.ok) return { ok: false, error: TARGET_ERROR_MESSAGES[input.error] };
  const target = formatReusableTarget(input.value);
  if (target === undefined) return { ok: false, error: INVOICE_MESSAGE };
  const duplicate = others.find((favourite) => favourite.target === target);
  if (duplicate) return { ok: false, error: `You have already saved this as ${duplicate.name}.` };
  return { ok: true, value: target };
}

/** `others` are the stored Favourites, without the one that is being edited. */
export function buildFavouriteFormSchema(
  network: Network,
  others: Favourite[],
): ObjectSchema<FavouriteFields> {
  return object({
    name: string()
      .transform((name: string) => sanitizeText(name))
      .required('Enter a name.')
      .max(MAX_FAVOURITE_NAME_LENGTH, `Use ${MAX_FAVOURITE_NAME_LENGTH} characters or fewer.`),
    target: string()
      .defined()
      .transform((text: string) => {
        const target = parseTarget(text, network, others);
        return target.ok ? target.value : text;
      })
      .test('reusable-target', (text, context) => {
        const target = parseTarget(text, network, others);
        // yup would expand `${…}` in a string message, and this one can hold a user's text.
        return target.ok || context.createError({ message: () => target.error });
      }),
  });
}
