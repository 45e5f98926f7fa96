import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen';
import { ExportScreen } from '../../screens/ExportScreen';
import { RootStack } from '../RootStack';

export type AccountRoutes = {
  Export: undefined;
  DeleteAccount: undefined;
};

/** Open to anyone who is signed in, with or without a profile or a membership. */
export const accountRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Export" component={ExportScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);
