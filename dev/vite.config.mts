import {fileURLToPath} from 'node:url';

import {defineConfig, type Plugin} from 'vite';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx'];

// Interface libraries ship their browser builds as `.web.*` files.
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

const define = {
  __DEV__: 'true',
  global: 'globalThis',
  'process.env.EXPO_OS': '"web"',
};

const libraryCompatibility = {
  // React Native libraries publish JSX in `.js` files.
  moduleTypes: {'.js': 'jsx'},
  // expo-modules-core re-exports types as if they were values.
  shimMissingExports: true,
} as const;

/** Servers that share a dependency cache invalidate each other's modules. */
const cachePerPortPlugin: Plugin = {
  name: 'cache-per-port',
  config: ({cacheDir, server}) => ({
    cacheDir: cacheDir ?? `../node_modules/.vite/${server?.port}`,
  }),
};

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [cachePerPortPlugin],
  define,
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      transform: {define},
      ...libraryCompatibility,
    },
  },
  // The browser tests load one bundle, which is faster than separate modules.
  build: {
    rolldownOptions: libraryCompatibility,
    minify: false,
    chunkSizeWarningLimit: Infinity,
  },
  server: {host: '127.0.0.1', port: 5173},
});
