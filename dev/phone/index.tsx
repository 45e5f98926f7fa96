import { nativeServices } from '@plimsoll/mobile/src/native';
import { startApp } from '@plimsoll/mobile/src/startApp';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createAccountFakes } from '../fakes/accountFakes';
import { createFakeAppStore } from '../fakes/billing';
import { createFakeNetwork } from '../fakes/network';
import { AccountControls } from '../panel/AccountControls';
import { withDevPanel } from '../panel/DevPanel';
import { ServerControls } from '../panel/ServerControls';

// The API is on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const native = nativeServices(process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:4000`);

const appStore = createFakeAppStore();
const network = createFakeNetwork(native.network.apiUrl, native.network.fetch);
const { recoverySources } = createAccountFakes(native.clock);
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
      <AccountControls fakes={{ recoverySources }} />
    </>,
  ),
);
