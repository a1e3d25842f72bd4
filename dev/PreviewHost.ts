import path from 'node:path';
import type {InlineConfig} from 'vite';

const configFile = path.join(__dirname, 'vite.config.mts');

const serving = (apiUrl: string, port: number): InlineConfig['preview'] => ({
  host: '127.0.0.1',
  port,
  proxy: {'/api/': {target: apiUrl, rewrite: url => url.slice('/api'.length)}},
});

/** Serves the preview from source, reloading on each edit. */
export const serveLivePreview = async (
  apiUrl: string,
  port: number,
): Promise<void> => {
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile,
    clearScreen: false,
    server: {...serving(apiUrl, port), strictPort: true},
  });
  await server.listen();
};

export const buildPreview = async (): Promise<void> => {
  const {build} = await import('vite');
  await build({configFile, logLevel: 'error'});
};

/** Serves what `buildPreview` made, on a free port. */
export const serveBuiltPreview = async (
  apiUrl: string,
): Promise<{url: string; close(): Promise<void>}> => {
  const {preview} = await import('vite');
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: {outDir: path.join(__dirname, '../.cache/preview')},
    preview: serving(apiUrl, 0),
  });
  return {url: server.resolvedUrls!.local[0], close: () => server.close()};
};
