import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootRoutes } from './types';

/** Give a screen by `getComponent`, so that its code does not run until it is opened. */
export const RootStack = createNativeStackNavigator<RootRoutes>();
