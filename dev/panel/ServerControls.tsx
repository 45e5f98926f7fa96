import { membershipServer } from '@plimsoll/mobile/src/api/membershipServer';
import type { App } from '@plimsoll/mobile/src/context/createApp';
import { Button, SegmentedControl, ToggleRow } from '@plimsoll/mobile/src/ui';
import { useStore } from 'zustand';

import { devReceipt, STORE_MOODS, type FakeAppStore } from '../fakes/billing';
import type { FakeNetwork } from '../fakes/network';
import { SAMPLE_EMAIL, signInThroughInbox } from '../fakes/testLogin';
import { Choice } from './Choice';

const ENTITLEMENTS = [
  { value: 'active', label: 'active' },
  { value: 'expired', label: 'expired' },
];

interface ServerControlsProps {
  app: App;
  appStore: FakeAppStore;
  network: FakeNetwork;
}

export function ServerControls({ app, appStore, network }: ServerControlsProps) {
  const auth = useStore(app.auth.state);
  const online = useStore(network.online);

  async function setEntitlement(wanted: string) {
    if (auth.status !== 'signedIn') return;
    const receipt = devReceipt(wanted === 'active' ? 30 : -1);
    const entitlement = await membershipServer(auth.account.api).redeem(receipt);
    await app.auth.saveEntitlement(auth.account, entitlement);
  }

  return (
    <>
      {auth.status === 'signedIn' ? (
        <SegmentedControl
          label="Entitlement"
          options={ENTITLEMENTS}
          value={auth.user.entitlementActive ? 'active' : 'expired'}
          onChange={setEntitlement}
        />
      ) : (
        <Button
          label="Sign in as the sample trainee"
          onPress={() => signInThroughInbox(app.publicApi, SAMPLE_EMAIL).then(app.auth.signIn)}
        />
      )}
      <Choice label="A purchase" store={appStore.mood} values={STORE_MOODS} />
      <ToggleRow
        title="Offline"
        value={!online}
        onChange={(off) => network.online.setState(!off)}
      />
    </>
  );
}
