import { transformAsync } from '@babel/core';
import path from 'node:path';
import tailwindcss from 'tailwindcss';
import { tsImport } from 'tsx/esm/api';
import { defineConfig, type Plugin, type PreviewServer, type ViteDevServer } from 'vite';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Libraries publish their browser implementations as .web files. The app has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Runs Reanimated's Babel plugin, which Metro runs for the phone. */
const workletCompiler: Plugin = {
  name: 'worklet-compiler',
  enforce: 'pre',
  transform: {
    filter: {
      id: /(mobile\/src|react-native-(reanimated|worklets|gesture-handler))\/.*\.[jt]sx?$/,
      code: /worklet|reanimated|gesture-handler/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

async function mountCatalogue(server: ViteDevServer | PreviewServer): Promise<void> {
  // Vite's config loader leaves workspace packages to Node, which cannot run their TypeScript.
  const { createCatalogueHandler }: typeof import('./catalogue/createCatalogueHandler') =
    await tsImport('./catalogue/createCatalogueHandler.ts', import.meta.url);
  server.middlewares.use(createCatalogueHandler());
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  const jsx = { runtime: 'automatic', importSource: 'nativewind' } as const;
  // React Native libraries publish JSX in .js files.
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: path.join(APP_DIRECTORY, 'dev/preview'),
    publicDir: path.join(APP_DIRECTORY, 'assets/fonts'),
    define,
    plugins: [
      workletCompiler,
      {
        name: 'catalogue',
        configureServer: mountCatalogue,
        configurePreviewServer: mountCatalogue,
      },
    ],
    oxc: { jsx },
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    css: { postcss: { plugins: [tailwindcss(path.join(APP_DIRECTORY, 'tailwind.config.js'))] } },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions: EXTENSIONS },
        plugins: [workletCompiler],
        transform: { define, jsx },
      },
    },
    build: {
      outDir: path.resolve(APP_DIRECTORY, '../../output/preview'),
      emptyOutDir: true,
      minify: false,
      chunkSizeWarningLimit: 8000,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
    server: { host: '127.0.0.1', port: 5173, strictPort: true },
  };
});
