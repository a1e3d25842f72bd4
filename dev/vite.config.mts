import babel from '@rolldown/plugin-babel';
import path from 'node:path';
import {defineConfig} from 'vite';

const project = path.join(import.meta.dirname, '..');

// Libraries keep their browser code in .web files. Beatroam has none.
const extensions = ['.web', ''].flatMap(platform =>
  ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'].map(
    ending => platform + ending,
  ),
);

// Without the worklets plugin, their animated values stop following each other.
const ANIMATED_LIBRARIES =
  /\/node_modules\/(@gorhom|react-native-(reanimated|gesture-handler|worklets))\/.*\.[jt]sx?$/;
const SOURCE = /\/src\/.*\.[jt]sx?$/;
const worklets = (...include: RegExp[]) =>
  babel({include, exclude: [], plugins: ['react-native-worklets/plugin']});

export default defineConfig(({mode}) => {
  const define = {__DEV__: String(mode !== 'production'), global: 'globalThis'};
  return {
    root: path.join(project, 'dev/preview'),
    cacheDir: path.join(project, '.cache/vite'),
    define,
    plugins: [worklets(SOURCE, ANIMATED_LIBRARIES)],
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        transform: {define},
        plugins: [worklets(ANIMATED_LIBRARIES)],
      },
    },
    build: {
      outDir: path.join(project, '.cache/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
    },
  };
});
