import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

const DEFAULT_PORT = 5173;
// `.web.js` selects the browser builds inside React Native libraries. The project has no such file.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json'];
const ANIMATION_LIBRARY_FILES =
  /react-native-(gesture-handler|reanimated)\/lib\/.*\.js$/;
const PROJECT_FILES = {include: /\.js$/, exclude: /node_modules/};

/** Runs the worklets Babel plugin, as Metro does, on the files that match `filter`. */
function createWorkletsPlugin(filter) {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter,
      handler: (code, filename) =>
        transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: {plugins: ['jsx']},
          plugins: ['react-native-worklets/plugin'],
        }),
    },
  };
}

const projectWorkletsPlugin = createWorkletsPlugin({
  id: PROJECT_FILES,
  code: /['"]worklet['"]|react-native-(gesture-handler|reanimated)/,
});

const dependencyOptions = {
  resolve: {extensions: EXTENSIONS},
  moduleTypes: {'.js': 'jsx'},
  plugins: [
    createWorkletsPlugin({
      id: ANIMATION_LIBRARY_FILES,
      code: /['"]worklet['"]|use(Animated|DerivedValue)/,
    }),
  ],
};

export default defineConfig({
  root: import.meta.dirname,
  server: {host: 'localhost', port: Number(process.env.PORT ?? DEFAULT_PORT)},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  define: {__DEV__: 'true', global: 'globalThis'},
  plugins: [projectWorkletsPlugin],
  oxc: {lang: 'jsx', ...PROJECT_FILES},
  optimizeDeps: {rolldownOptions: dependencyOptions},
  build: {rolldownOptions: dependencyOptions},
});
