import type {FastifyRequest} from 'fastify';

/** Many clients name a content type on every call, even one with no content. */
export const allowEmptyBody = async ({
  raw: {headers},
}: FastifyRequest): Promise<void> => {
  if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
    delete headers['content-type'];
  }
};
