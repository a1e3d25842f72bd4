import type {Session} from '../../core/accounts/User';
import {baseApi} from '../api/BaseApi';

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<null, {email: string}>({
      query: body => ({method: 'POST', path: '/auth/code', body}),
    }),
    createSession: build.mutation<Session, {email: string; code: string}>({
      query: body => ({method: 'POST', path: '/auth/session', body}),
    }),
    deleteMe: build.mutation<null, void>({
      query: () => ({method: 'DELETE', path: '/me'}),
    }),
  }),
});

export const {useRequestCodeMutation} = accountApi;
