import type {List} from '../../core/api/Envelope';
import type {Place} from '../../core/venues/Venue';
import {baseApi} from '../api/BaseApi';

const placesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    places: build.query<Place[], string>({
      query: q => ({path: '/places', params: {q}}),
      transformResponse: ({items}: List<Place>) => items,
      providesTags: ['Places'],
    }),
  }),
});

export const {usePlacesQuery} = placesApi;
