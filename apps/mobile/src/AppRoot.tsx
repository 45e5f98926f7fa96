import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppContext } from './context/AppContext';
import type { App } from './context/createApp';
import { CrashBoundary } from './features/crash/CrashBoundary';
import { AuthGate } from './navigation/AuthGate';
import { FONTS } from './theme/fonts';
import { colors } from './theme/tokens';
import { SnackbarProvider } from './ui';

export function AppRoot({ app }: { app: App }) {
  const [fontsLoaded, fontsFailed] = useFonts(FONTS);
  const starting = useStore(app.auth.state, ({ status }) => status === 'starting');

  // The splash screen stays up until something is rendered.
  if (starting || !(fontsLoaded || fontsFailed)) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={app}>
          <QueryClientProvider client={app.queryClient}>
            <SnackbarProvider>
              <StatusBar style="light" />
              <CrashBoundary reports={app.services.crashReports}>
                <AuthGate />
              </CrashBoundary>
            </SnackbarProvider>
          </QueryClientProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.bg } });
