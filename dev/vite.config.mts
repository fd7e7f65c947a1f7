import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

/** Libraries ship their browser implementations as `.web.*` files. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Runs Reanimated's Babel plugin over the project's files, as Metro does. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    async transform(code, filename) {
      const isProjectFile = /\.tsx?$/.test(filename) && !filename.includes('/node_modules/');
      if (!isProjectFile || !/react-native-reanimated|['"]worklet['"]/.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

export default defineConfig(({ mode }) => {
  const globals = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    plugins: [createWorkletsPlugin()],
    define: globals,
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
        transform: { define: globals },
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      minify: false,
      rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
    },
  };
});
