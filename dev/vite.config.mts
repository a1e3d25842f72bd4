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

export default defineConfig(({mode}) => {
  const define = {__DEV__: String(mode !== 'production'), global: 'globalThis'};
  return {
    root: path.join(project, 'dev/preview'),
    cacheDir: path.join(project, '.cache/vite'),
    define,
    plugins: [
      babel({
        include:
          /\/(src|node_modules\/(@gorhom|react-native-(reanimated|gesture-handler|worklets)))\/.*\.[jt]sx?$/,
        exclude: [],
        plugins: ['react-native-worklets/plugin'],
      }),
    ],
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    optimizeDeps: {
      rolldownOptions: {resolve: {extensions}, transform: {define}},
    },
    build: {
      outDir: path.join(project, '.cache/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
    },
  };
});
