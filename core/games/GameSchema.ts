import {array, object, type InferType} from 'yup';
import {message} from '../messages/Message';
import {hostOf, secureAddress} from '../portals/Address';
import {FORMULA_IDS} from '../rating/Formulas';
import {nameList, optionalText, readText} from '../validation/Fields';
import {trimmedText} from '../validation/Text';

export const MAX_PORTALS = 10;

const HEX = /^#?([\da-f]{6}|[\da-f]{3})$/i;

const readColor = (text: string): string | null => {
  const digits = HEX.exec(text)?.[1];
  return digits
    ? `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`
    : null;
};

const readAddress = (text: string): string | null =>
  secureAddress(text) === text &&
  hostOf(text)?.includes('.') &&
  !/\s/.test(text)
    ? text.replace(/^https/i, 'https')
    : null;

const httpsAddress = readText(500, readAddress, () =>
  message('catalogue.https'),
);

export const gameSchema = object({
  name: trimmedText(80).required(),
  color: readText(20, readColor, () => message('catalogue.colour')).required(),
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
