import {ValidationError, type AnySchema, type InferType} from 'yup';
import {message, type Message} from '../messages/Message';

/** The first fault of each field, by its path (`charts[0].level`). */
export type Faults = Record<string, Message>;

export type Checked<Value> =
  {ok: true; value: Value} | {ok: false; faults: Faults};

const LIMITS = {
  min: {
    string: 'fields.tooShort',
    number: 'fields.atLeast',
    list: 'fields.tooFew',
  },
  max: {
    string: 'fields.tooLong',
    number: 'fields.atMost',
    list: 'fields.tooMany',
  },
} as const;

/** Our own tests carry a Message; yup's built-in ones are worded here. */
const faultOf = ({errors, type, params = {}}: ValidationError): Message => {
  const own: unknown = errors[0];
  if (typeof own === 'object') {
    return own as Message;
  }
  switch (type) {
    case 'required':
    case 'optionality':
    case 'nullable':
      return message('fields.required');
    case 'min':
    case 'max': {
      const kind = typeof params.value;
      return message(
        LIMITS[type][kind === 'string' || kind === 'number' ? kind : 'list'],
        {[type]: Number(params[type])},
      );
    }
    case 'integer':
      return message('fields.wholeNumber');
    case 'oneOf':
      return message('fields.oneOf', {values: String(params.values)});
    default:
      return message(
        params.type === 'number' ? 'fields.number' : 'fields.invalid',
      );
  }
};

/** Casts and checks input for a form, a route or an import row alike. */
export const validate = <Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): Checked<InferType<Schema>> => {
  try {
    const value = schema.validateSync(input, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
    return {ok: true, value};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const faults: Faults = {};
    for (const inner of error.inner.length ? error.inner : [error]) {
      faults[inner.path ?? ''] ??= faultOf(inner);
    }
    return {ok: false, faults};
  }
};
