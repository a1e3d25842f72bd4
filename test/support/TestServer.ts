import {createScratchDatabase} from '../../dev/server/Databases';
import {createDevServer} from '../../dev/server/DevServer';

/** The real server on a database of its own, which `stop` drops. */
export const startTestServer = async (overrides = {}) => {
  const scratch = await createScratchDatabase();
  const logs = [];
  const server = await createDevServer(scratch.url, {
    logStream: {write: line => logs.push(line)},
    ...overrides,
  });

  const call = (method, url, {token, body, headers} = {}) =>
    server.app.inject({
      method,
      url,
      body,
      headers: {...(token && {authorization: `Bearer ${token}`}), ...headers},
    });

  const stop = async () => {
    await server.close();
    await scratch.drop();
  };

  return {...server, scratch, url: scratch.url, logs, call, stop};
};
