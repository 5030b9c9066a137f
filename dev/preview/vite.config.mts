import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { getStackPorts } from '../ports.js';

const WORKLET_LIBRARY =
  /react-native-(reanimated|worklets|gesture-handler|keyboard-controller|skia)\//;
const WORKLET_CODE = /worklet|reanimated|gesture-handler/i;

const stackIndex = Number(process.env.DAYFOLD_STACK ?? 0);
const ports = getStackPorts(stackIndex);
const address = { host: '127.0.0.1', port: ports.preview, strictPort: true };
// `.web.js` selects the libraries' own web implementations.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    const isCandidate = !id.includes('node_modules') || WORKLET_LIBRARY.test(id);
    if (!isCandidate || !/\.(js|tsx?)$/.test(id) || !WORKLET_CODE.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: `../../node_modules/.vite/stack-${stackIndex}-${mode}`,
  clearScreen: false,
  plugins: [react(), workletsPlugin],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
    'import.meta.env.API_URL': JSON.stringify(`http://127.0.0.1:${ports.api}`),
    'import.meta.env.EMULATORS_URL': JSON.stringify(`http://127.0.0.1:${ports.emulators}`),
  },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    // Each icon is its own module, so a newly used one would rebuild the dependency bundle.
    exclude: ['lucide-react-native'],
    rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] },
  },
  build: { outDir: `../../build/preview-${stackIndex}`, emptyOutDir: true },
  server: { ...address, hmr: process.env.PREVIEW_HMR !== 'off' },
  preview: address,
}));
