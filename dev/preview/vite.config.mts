import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import babel from 'vite-plugin-babel';

const serverUrl = process.env.SERVER_URL ?? 'http://127.0.0.1:8080';

// React Native libraries ship their browser implementations as `.web.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [
    // Without this transform, gesture and animation callbacks silently never run.
    babel({
      include: [
        /\/app\/.+\.tsx?$/,
        /react-native-(gesture-handler|keyboard-controller|reanimated|worklets|zoom-toolkit)\/.+\.js$/,
      ],
      babelConfig: {
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      },
    }),
    react(),
  ],
  define: {
    global: 'globalThis',
    __DEV__: mode === 'development',
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
  build: {
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
    // The bundle is only served over loopback, so its size does not matter.
    chunkSizeWarningLimit: Infinity,
  },
  server: {
    proxy: {
      '/api/': { target: serverUrl, ws: true, rewrite: (path) => path.replace(/^\/api/, '') },
    },
  },
}));
