import { ImportScreen } from '../../screens/ImportScreen';
import { PartnersScreen } from '../../screens/PartnersScreen';
import { RootStack } from '../RootStack';

/** Training that is shared with other people, or comes from other apps. */
export type SharingRoutes = {
  Partners: undefined;
  Import: undefined;
};

export const sharingRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Partners" getComponent={() => PartnersScreen} />
    <RootStack.Screen name="Import" getComponent={() => ImportScreen} />
  </RootStack.Group>
);
