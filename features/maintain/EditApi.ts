import type {BackendRequest} from '../../services/BackendService';
import {baseApi} from '../api/BaseApi';

export interface Saved {
  id: string;
}

const editApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Creates, changes or deletes any record of the catalogue. */
    writeRecord: build.mutation<Saved, BackendRequest>({
      query: request => request,
      invalidatesTags: ['History'],
    }),
  }),
});

export const {useWriteRecordMutation} = editApi;
