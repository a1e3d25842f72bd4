import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {AppDispatch} from '../../redux/store';
import type {ApiError} from './ApiError';
import {callBackend, type ApiRequest} from './CallBackend';

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (
  request,
  {dispatch},
) => (dispatch as AppDispatch)(callBackend(request));

export const API_TAGS = ['Reports', 'History', 'Places'] as const;

/** Each domain's Api file injects its endpoints here. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: API_TAGS,
  endpoints: () => ({}),
});
