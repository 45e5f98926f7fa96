import type { OnPress, RemoteButton } from '@plimsoll/mobile/src/services';

/** Carries a press from outside the app to the app that was launched last. */
export function createFakePresses() {
  let receive: ((command: string) => Promise<void>) | undefined;
  const onPress: OnPress = (listener) => (receive = listener);

  /** `shown` may be out of date, as what a watch shows can be. */
  async function press(shown: { buttons?: RemoteButton[] }, label: string): Promise<void> {
    const button = shown.buttons?.find((each) => each.label === label);
    if (!button) throw new Error(`There is no "${label}" button.`);
    await receive?.(button.command);
  }
  return { onPress, press };
}
