import {baseApi} from '../api/BaseApi';
import type {ApiRequest} from '../api/CallBackend';
import type {Editable} from './forms/RecordForm';

const editApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Creates, changes or deletes any record of the catalogue. */
    writeRecord: build.mutation<Editable, ApiRequest>({
      query: request => request,
      invalidatesTags: ['History', 'Places'],
    }),
  }),
});

export const {useWriteRecordMutation} = editApi;
