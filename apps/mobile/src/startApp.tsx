import { AppRoot } from './AppRoot';
import { createApp } from './context/createApp';
import { startLockScreen } from './features/lockScreen/startLockScreen';
import { startRecorder } from './features/run/recording/recorder';
import type { Services } from './services';

/**
 * An entry calls this at its top level. What it starts needs no screen, so a GPS fix or a wrist
 * command that wakes the app finds a listener waiting.
 */
export function startApp(services: Services) {
  const app = createApp(services);
  const lockScreen = startLockScreen(app);
  startRecorder(app, lockScreen.settled);
  void app.auth.launch();
  return { app, Root: () => <AppRoot app={app} /> };
}
