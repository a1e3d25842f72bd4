import {promisify} from 'node:util';
import {gunzip, gzip} from 'node:zlib';
import type {FastifyReply} from 'fastify';
import Negotiator from 'negotiator';

// Below this, an answer fits in one packet either way.
const WORTH_COMPRESSING = 1024;

/** An answer that is ready to send, any number of times. */
export interface PackedJson {
  bytes: Buffer;
  gzipped: boolean;
}

export const packJson = async (value: unknown): Promise<PackedJson> => {
  const plain = Buffer.from(JSON.stringify(value));
  const gzipped = plain.length >= WORTH_COMPRESSING;
  return {bytes: gzipped ? await promisify(gzip)(plain) : plain, gzipped};
};

export const sendPacked = async (
  reply: FastifyReply,
  {bytes, gzipped}: PackedJson,
): Promise<FastifyReply> => {
  reply.type('application/json; charset=utf-8');
  reply.header('Vary', 'Accept-Encoding');
  if (!gzipped) {
    return reply.send(bytes);
  }
  return new Negotiator(reply.request).encoding(['gzip'])
    ? reply.header('Content-Encoding', 'gzip').send(bytes)
    : reply.send(await promisify(gunzip)(bytes));
};
