import type {FastifyRequest} from 'fastify';
import {message} from '../../../core/messages/Message';
import {Refusal} from './Refusal';

// Several times what the largest valid record needs.
const MAX_VALUES = 10_000;
const MAX_DEPTH = 10;

const checkShape = (input: unknown): void => {
  let values = 0;
  const visit = (value: unknown, depth: number): void => {
    if (typeof value !== 'object' || !value || Buffer.isBuffer(value)) {
      return;
    }
    const keys = Object.keys(value);
    values += keys.length;
    if (values > MAX_VALUES || depth > MAX_DEPTH) {
      throw new Refusal(413);
    }
    // yup takes a key such as `toString` for a field of its schema, and throws.
    if (keys.some(key => key in Object.prototype)) {
      throw new Refusal(422, message('errors.unreadable'));
    }
    Object.values(value).forEach(inner => visit(inner, depth + 1));
  };
  visit(input, 1);
};

/** Refuses, for every route, what a schema or a query could not safely look at. */
export const guardInput = async (request: FastifyRequest): Promise<void> => {
  const names: string[] = Object.values(request.params ?? {});
  // PostgreSQL throws on NUL, and no record's name holds one.
  if (names.some(name => name.includes('\0'))) {
    throw new Refusal(404);
  }
  checkShape(request.query);
  checkShape(request.body);
};
