import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {BackendRequest} from '../../services/BackendService';
import type {ApiError} from './ApiError';
import {callBackend, type CallContext} from './CallBackend';

const baseQuery: BaseQueryFn<BackendRequest, unknown, ApiError> = (
  request,
  api,
) => callBackend(request, api as CallContext);

export const API_TAGS = ['Reports', 'History'] as const;

/** Each domain's Api file injects its endpoints here. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: API_TAGS,
  endpoints: () => ({}),
});
