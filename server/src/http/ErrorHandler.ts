import type {FastifyReply, FastifyRequest} from 'fastify';
import mapValues from 'lodash/mapValues';
import snakeCase from 'lodash/snakeCase';
import type {ErrorBody} from '../../../core/api/Envelope';
import {message} from '../../../core/messages/Message';
import {causeOf, traceOf} from '../Failure';
import {Refusal} from './Refusal';
import {languageOf, sayIn} from './Wording';

type Thrown = Error & {statusCode?: number};

// Socket errors, and PostgreSQL's connection, deadlock, resource, lock and
// shutdown classes.
const OUTAGE_CODE = /^(E(?!RR_)[A-Z_]+$|08|40|53|55|57|3D000)/;
// The pg client gives its own connection errors no code.
const OUTAGE_TEXT = /Connection terminated|trying to connect|not queryable/;

const toRefusal = (thrown: Thrown, request: FastifyRequest): Refusal => {
  if (thrown instanceof Refusal) {
    return thrown;
  }
  if (thrown.statusCode === 413 || thrown.statusCode === 429) {
    return new Refusal(thrown.statusCode);
  }
  if (thrown.statusCode && thrown.statusCode < 500) {
    return new Refusal(422, message('errors.unreadable'));
  }
  request.log.error(traceOf(thrown), 'request failed');
  const {code = '', message: text} = causeOf(thrown);
  return new Refusal(
    OUTAGE_CODE.test(code) || OUTAGE_TEXT.test(text) ? 503 : 500,
  );
};

export const handleError = (
  thrown: Thrown,
  request: FastifyRequest,
  reply: FastifyReply,
): void => {
  const {status, reason, faults} = toRefusal(thrown, request);
  const say = sayIn(languageOf(request));
  const body: ErrorBody = {
    code: snakeCase(reason.key.split('.').pop()),
    message: say(reason),
    fields: faults && mapValues(faults, say),
  };
  reply.code(status).send(body);
};
