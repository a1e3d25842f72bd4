import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {BackendRequest} from '../../services/BackendService';
import type {ApiError} from './ApiError';
import {callBackend, type CallContext} from './CallBackend';

const baseQuery: BaseQueryFn<BackendRequest, unknown, ApiError> = (
  request,
  api,
) => callBackend(request, api as CallContext);

/** Each domain's Api file injects its endpoints here. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: ['Reports', 'History'],
  refetchOnFocus: true,
  endpoints: () => ({}),
});
