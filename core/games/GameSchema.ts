import {array, object, type InferType} from 'yup';
import {message} from '../messages/Message';
import {FORMULA_IDS} from '../rating/Formulas';
import {nameList, optionalText, readText} from '../validation/Fields';
import {trimmedText} from '../validation/Text';

export const MAX_PORTALS = 10;

const HEX = /^#?([\da-f]{6}|[\da-f]{3})$/i;
// A plain host name: a login or a backslash before it would disguise the site.
const HTTPS = /^https:\/\/[a-z\d-]+(\.[a-z\d-]+)+(:\d{1,5})?([/?#]\S*)?$/i;

const readColour = (text: string): string | null => {
  const digits = HEX.exec(text)?.[1];
  return digits
    ? `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`
    : null;
};

const httpsAddress = readText(
  500,
  text => (HTTPS.test(text) ? text.replace(/^https/i, 'https') : null),
  () => message('catalogue.https'),
);

export const gameSchema = object({
  name: trimmedText(80).required(),
  color: readText(20, readColour, () => message('catalogue.colour')).required(),
  portalUrl: httpsAddress,
  extraPortals: array(
    object({label: trimmedText(60).required(), url: httpsAddress.required()}),
  )
    .max(MAX_PORTALS)
    .default([]),
  difficultyNames: nameList(40, 40),
  ratingFormula: optionalText(40).oneOf<string>(FORMULA_IDS),
});

export type GameInput = InferType<typeof gameSchema>;
