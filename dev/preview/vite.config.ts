import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defaultClientConditions, defineConfig } from 'vite';
import { APP_FILES, createWorkletsPlugin, LIBRARY_FILES } from './worklets-plugin.ts';

/** React Native libraries ship their browser code in `.web.js` files. The app has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: resolvePath('.'),
    cacheDir: resolvePath('../../.data/vite'),
    define,
    plugins: [react(), createWorkletsPlugin([APP_FILES, LIBRARY_FILES])],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      conditions: ['daybyday-source', ...defaultClientConditions],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // Each icon is its own entry, so every newly used icon would bundle all dependencies again.
      exclude: ['lucide-react-native'],
      rolldownOptions: {
        plugins: [createWorkletsPlugin([LIBRARY_FILES])],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: resolvePath('../../.data/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
    },
  };
});
