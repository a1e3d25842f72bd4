import {object, string} from 'yup';
import {message} from '../messages/Message';
import {trimmedText} from '../validation/Text';

export const CODE_LENGTH = 8;
export const CODE_MINUTES = 10;
const LONGEST_NAME = 40;

const isAddress = (text: string): boolean =>
  text.length <= 254 &&
  /@.+\./.test(text) &&
  string().email().isValidSync(text);

// Text copied from a mail or a contact can bring invisible marks with it.
const plain = (typed: string): string =>
  typed.normalize('NFKC').replace(/\p{Cf}/gu, '');

/** A code without the spaces, dashes or full-width digits it was typed with. */
export const plainCode = (typed: string): string =>
  plain(typed).replace(/[\s\p{Pd}ー−]/gu, '');

export const addressSchema = object({
  email: string()
    .transform((value: unknown) =>
      typeof value === 'string'
        ? plain(value).replace(/。/g, '.').trim().toLowerCase()
        : value,
    )
    .required()
    .test(
      'address',
      () => message('accounts.badAddress'),
      value => !value || isAddress(value),
    ),
});

export const signInSchema = addressSchema.shape({
  code: string()
    .transform((value: unknown) =>
      typeof value === 'string' ? plainCode(value) : value,
    )
    .required()
    .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), () =>
      message('accounts.badCode', {length: CODE_LENGTH}),
    ),
});

export const profileSchema = object({
  displayName: trimmedText(LONGEST_NAME)
    .transform((value: unknown) =>
      typeof value === 'string' ? value.replace(/[\t\n\r]+/g, ' ') : value,
    )
    .required(),
});
