import type {Page} from '../../core/api/Envelope';

/** The `infiniteQueryOptions` of a route that answers with a Page. */
export const BY_CURSOR = {
  initialPageParam: '',
  getNextPageParam: (page: Page<unknown>): string | null =>
    page.more ? page.cursor : null,
};
