/** Every route of a server that has not been called yet. */
export const listRoutes = async app => {
  const routes = [];
  app.addHook('onRoute', ({method, url, config}) => {
    if (method !== 'HEAD') {
      routes.push({method, url, access: config.access});
    }
  });
  await app.ready();
  return routes;
};
