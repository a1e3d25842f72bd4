import type {FastifyRequest} from 'fastify';
import {object} from 'yup';
import {storableText} from '../../../core/validation/Text';
import {parse} from './Refusal';

const headerSchema = object({idempotencyKey: storableText(200)});

export const idempotencyKeyOf = (request: FastifyRequest): string | undefined =>
  parse(headerSchema, {
    idempotencyKey: request.headers['idempotency-key'] || undefined,
  }).idempotencyKey;
