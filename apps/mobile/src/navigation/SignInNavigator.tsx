import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { SignInEmailScreen } from '../screens/SignInEmailScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { navigationTheme } from '../theme/navigationTheme';

type SignInRoutes = {
  Welcome: undefined;
  Email: undefined;
  Code: { email: string };
};

export type SignInProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<
  SignInRoutes,
  Name
>;

const Stack = createNativeStackNavigator<SignInRoutes>();

/** The signed-out app. */
export function SignInNavigator() {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Email" component={SignInEmailScreen} />
        <Stack.Screen name="Code" component={SignInCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
