import type {FastifyRequest} from 'fastify';
import type {User} from '../../../core/accounts/User';
import {Refusal} from './Refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: 'anyone' | 'member' | 'maintainer';
  }
  interface FastifyRequest {
    user: User | null;
  }
}

/** Route options: every route says who may call it. */
export const FOR_ANYONE = {config: {access: 'anyone'}} as const;
export const FOR_MEMBERS = {config: {access: 'member'}} as const;
export const FOR_MAINTAINERS = {config: {access: 'maintainer'}} as const;

export const callerOf = (request: FastifyRequest): User => {
  if (!request.user) {
    throw new Refusal(401);
  }
  return request.user;
};
