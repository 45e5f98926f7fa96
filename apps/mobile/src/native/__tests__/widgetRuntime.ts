import { transformFileSync } from '@babel/core';
import { build } from 'esbuild';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext, runInNewContext } from 'node:vm';

const APP = join(__dirname, '../../..');
const WIDGETS = dirname(require.resolve('expo-widgets/package.json'));
const RUNTIME = join(WIDGETS, 'bundle');

const STUBS = {
  expo: './expo-stub',
  'expo-modules-core': './expo-modules-core-stub',
  react: './react-stub',
  'react/jsx-runtime': './jsx-runtime-stub',
  'react-native': './react-native-stub',
};

/** As the package's metro.config.js does: its own stubs, and nothing for other native modules. */
const packageStubs = {
  name: 'stubs',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^(expo|react)/ }, ({ path }) => ({ path, namespace: 'stub' }));
    onLoad({ filter: /./, namespace: 'stub' }, ({ path }) => ({
      contents: path in STUBS ? `module.exports = require('${STUBS[path]}')` : '',
      resolveDir: RUNTIME,
    }));
  },
};

/** Xcode bundles this source with Metro, which is too slow for a test. */
async function runtimeSource() {
  const { outputFiles } = await build({
    entryPoints: [join(RUNTIME, 'index.ts')],
    plugins: [packageStubs],
    bundle: true,
    jsx: 'automatic',
    write: false,
    logLevel: 'silent',
  });
  return outputFiles[0].text;
}

/** The string that a release build makes of the layout. */
function layoutSource() {
  const { code } = transformFileSync(join(APP, 'src/native/activityLayout.tsx'), {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
  });
  const exports = {};
  runInNewContext(code, { exports, require: () => ({}) });
  return exports.activityLayout;
}

/** Loads the layout into expo-widgets' own runtime, as the widget extension does. */
export async function loadLayout() {
  const runtime = createContext();
  runInContext(await runtimeSource(), runtime);
  runtime.__expoWidgetLayout = runInContext(`(${layoutSource()})`, runtime);
  return (props, environment) =>
    runtime.__expoWidgetRender(JSON.parse(JSON.stringify(props)), environment);
}

/** The views that the extension can draw. A release build leaves any other blank. */
export function drawableViews() {
  const swift = readFileSync(join(WIDGETS, 'ios/Widgets/DynamicView.swift'), 'utf8');
  return [...swift.matchAll(/case "(.+)":/g)].map(([, name]) => name);
}

export function viewsIn(node) {
  return node ? [node, ...[node.props.children].flat().flatMap(viewsIn)] : [];
}
