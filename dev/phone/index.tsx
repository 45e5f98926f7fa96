import { nativeServices } from '@plimsoll/mobile/src/native';
import { startApp } from '@plimsoll/mobile/src/startApp';
import { RECOVERY_SOURCES } from '@plimsoll/training';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createFakeAppStore } from '../fakes/billing';
import { createFakeNetwork } from '../fakes/network';
import { createFakeRecovery } from '../fakes/recovery';
import { withDevPanel } from '../panel/DevPanel';
import { RecoveryControls } from '../panel/RecoveryControls';
import { ServerControls } from '../panel/ServerControls';

// The API is on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const native = nativeServices(process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:4000`);

const appStore = createFakeAppStore();
const network = createFakeNetwork(native.network.apiUrl, native.network.fetch);
const recoverySources = RECOVERY_SOURCES.map((source) => createFakeRecovery(source, native.clock));
const { app, Root } = startApp({
  ...native,
  network,
  recoverySources,
  createBilling: appStore.createBilling,
});

registerRootComponent(
  withDevPanel(
    Root,
    <>
      <ServerControls app={app} appStore={appStore} network={network} />
      <RecoveryControls sources={recoverySources} />
    </>,
  ),
);
