import {FEED_KINDS} from '../../core/catalogue/Feed';

export const feedPage = (items, fields = {}) => ({
  items,
  deletedIds: [],
  cursor: 'end',
  more: false,
  reset: false,
  total: items.length,
  ...fields,
});

export const refusal = (status, message, fields) => ({
  status,
  data: {code: 'refused', message, fields},
});

/**
 * A backend of fixed lists. `routes` maps `METHOD /path` to a function from
 * the request to a response; `failure` is 'offline', 'silent' or a response.
 */
export const createMemoryBackend = ({routes = {}, ...lists} = {}) => {
  const backend = {
    delayMs: 0,
    failure: null,
    requests: [],
    routes: {
      ...Object.fromEntries(
        FEED_KINDS.map(kind => [
          `GET /${kind}`,
          ({params}) => ({
            status: 200,
            data: feedPage(params?.updatedSince ? [] : (lists[kind] ?? [])),
          }),
        ]),
      ),
      'GET /health': () => ({status: 200, data: {status: 'ok'}}),
      ...routes,
    },
    send: async request => {
      backend.requests.push(request);
      if (backend.delayMs || backend.failure === 'silent') {
        await new Promise((resolve, reject) => {
          request.signal.addEventListener('abort', reject);
          if (backend.failure !== 'silent') {
            setTimeout(resolve, backend.delayMs);
          }
        });
      }
      if (backend.failure === 'offline') {
        throw new Error('Network Error');
      }
      const route =
        backend.routes[`${request.method ?? 'GET'} ${request.path}`];
      return (
        backend.failure ?? route?.(request) ?? refusal(404, 'No such route')
      );
    },
  };
  return backend;
};
