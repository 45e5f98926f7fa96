import { startApp } from '@plimsoll/mobile/src/startApp';
import { notifyManager } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';

import { aSignedInPhone } from './phones';
import { setTextScale } from './textSize';

configure({ asyncUtilTimeout: 15_000 });

// React takes a stack trace for every element that it makes, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

let running = null;

/** Lets the work that a press or a change of the fakes has started run as far as it can. */
export function settle(change = () => undefined) {
  return act(async () => {
    await change();
    await new Promise((resolve) => setTimeout(resolve));
  });
}

/** Starts the real app on a phone, ending the one that was running. Storage stays as it is. */
export async function launch(phone) {
  await quit();
  const { app, Root } = startApp(phone);
  running = app;
  await app.account();
  render(<Root />);
  await settle();
  return app;
}

export async function quit() {
  if (!running) return;
  const app = running;
  running = null;
  await cleanupAsync();
  await (await app.account())?.close();
  app.queryClient.unmount();
  app.queryClient.clear();
}

/** Launches the app for a member who has `entries`. Takes the options of `aSignedInPhone`. */
export async function openApp(options) {
  const phone = await aSignedInPhone(options);
  const app = await launch(phone);
  return { phone, app, account: await app.account() };
}

export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await settle(() => void fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await settle(() => void fireEvent.changeText(field, text));
}

/** Moves the clock while the app is in the background, as locking the phone does. */
export function lockFor(phone, seconds) {
  return settle(() => {
    phone.device.foreground.setState(false);
    phone.clock.advance(seconds * 1000);
    phone.device.foreground.setState(true);
  });
}

notifyManager.setScheduler(queueMicrotask);

// Replies from the real server arrive between a test's steps, where no `act` can wrap them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
beforeEach(() => setTextScale(1));
afterEach(quit);
