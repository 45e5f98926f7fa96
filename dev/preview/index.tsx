import { startApp } from '@plimsoll/mobile/src/startApp';
import { registerRootComponent } from 'expo';

import { createFakes } from '../fakes';
import { DateTimePicker } from '../fakes/DateTimePicker';
import { fakeSocialSignIns } from '../fakes/socialSignIns';
import { withDevPanel } from '../panel/DevPanel';
import { LockScreenControls } from '../panel/LockScreenControls';
import { RecoveryControls } from '../panel/RecoveryControls';
import { RunControls } from '../panel/RunControls';
import { ServerControls } from '../panel/ServerControls';
import { files, storage, tokenStore } from './browser';

const fakes = createFakes({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:4000`,
  fetch: (url, init) => fetch(url, init),
});
const device = { ...fakes.device, openPage: (url: string) => window.open(url) };
const socialSignIns = fakeSocialSignIns('social@example.com');
const { app, Root } = startApp({
  ...fakes,
  DateTimePicker,
  device,
  files,
  socialSignIns,
  storage,
  tokenStore,
});

// For the browser's console.
Object.assign(window, { plimsoll: { app, fakes } });

registerRootComponent(
  withDevPanel(
    Root,
    <>
      <ServerControls app={app} appStore={fakes.appStore} network={fakes.network} />
      <RunControls fakes={fakes} />
      <LockScreenControls fakes={fakes} />
      <RecoveryControls sources={fakes.recoverySources} />
    </>,
  ),
);
