import type {AnySchema, InferType} from 'yup';
import {message, type Message} from '../../../core/messages/Message';
import {validate, type Faults} from '../../../core/validation/Validate';
import {flawInShape} from './InputShape';

const CODES = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  409: 'conflict',
  413: 'tooLarge',
  422: 'invalid',
  429: 'tooOften',
  500: 'internal',
  503: 'unavailable',
} as const;

/** Thrown anywhere below a route; the caller gets it in their language. */
export class Refusal extends Error {
  readonly status: keyof typeof CODES;
  readonly reason: Message;
  readonly faults: Faults | undefined;

  constructor(
    status: keyof typeof CODES,
    reason: Message = message(`errors.${CODES[status]}`),
    faults?: Faults,
  ) {
    super(reason.key);
    this.status = status;
    this.reason = reason;
    this.faults = faults;
  }
}

export const faultIn = (field: string, reason: Message): Refusal =>
  new Refusal(422, reason, {[field]: reason});

export const orNotFound = <Item>(item: Item | undefined): Item => {
  if (item === undefined) {
    throw new Refusal(404);
  }
  return item;
};

/** The input cast by its schema, or a 422 that names each faulty field. */
export const parse = <Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> => {
  const flaw = flawInShape(input);
  if (flaw) {
    throw new Refusal(
      flaw === 'tooLarge' ? 413 : 422,
      message(`errors.${flaw}`),
    );
  }
  const checked = validate(schema, input);
  if (!checked.ok) {
    throw new Refusal(422, undefined, checked.faults);
  }
  return checked.value;
};
