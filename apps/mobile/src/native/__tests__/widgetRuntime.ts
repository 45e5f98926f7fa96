import { transformFileSync } from '@babel/core';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext, runInNewContext } from 'node:vm';

const APP = join(__dirname, '../../..');
const WIDGETS = dirname(require.resolve('expo-widgets/package.json'));
const RUNTIME = join(WIDGETS, 'bundle/build/ExpoWidgets.bundle');

/** Xcode runs the same script. It is slow, so its output is kept until the next install. */
function runtimeSource() {
  if (!existsSync(RUNTIME)) {
    const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' };
    const script = join(WIDGETS, 'scripts/build-bundle.mjs');
    execFileSync(process.execPath, [script], { cwd: APP, env, stdio: 'pipe' });
  }
  return readFileSync(RUNTIME, 'utf8');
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
export function loadLayout() {
  const runtime = createContext();
  runInContext(runtimeSource(), runtime);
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
