import { join } from 'node:path';
import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import aliases from './aliases.js';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'];

/** React Native libraries ship JSX in .js files, and import names that exist only on phones. */
const lenient = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true };

/** Without this plugin an animation never runs. */
const worklets = {
  preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
  rolldown: { filter: { code: /react-native-(reanimated|worklets|gesture-handler)/ } },
};

export default defineConfig(({ mode }) => ({
  root: join(import.meta.dirname, 'web'),
  base: './',
  publicDir: false,
  plugins: [react(), babel({ cwd: import.meta.dirname, presets: [worklets] })],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'process.env.EXPO_OS': JSON.stringify('web'),
  },
  resolve: {
    extensions,
    alias: [
      // Its locales and time zones extend the CommonJS build, which must be the only copy.
      { find: /^moment$/, replacement: 'moment/moment.js' },
      { find: /^react-native$/, replacement: 'react-native-web' },
      {
        find: '@react-native/assets-registry/registry',
        replacement: 'react-native-web/dist/modules/AssetRegistry',
      },
      ...Object.entries(aliases).map(([find, replacement]) => ({ find, replacement })),
    ],
  },
  optimizeDeps: { rolldownOptions: { ...lenient, resolve: { extensions } } },
  build: {
    outDir: join(import.meta.dirname, '../dist/web'),
    emptyOutDir: true,
    license: { fileName: 'LICENSES.md' },
    reportCompressedSize: false,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: { ...lenient, checks: { pluginTimings: false } },
  },
}));
