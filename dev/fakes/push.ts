import type { Clock, LocalReminder, Push, PushPermission } from '@plimsoll/mobile/src/services';
import { createStore } from 'zustand/vanilla';

import { createFakePresses } from './presses';

export const PUSH_PERMISSIONS = ['granted', 'unasked', 'denied'] as const;

/** Keeps a record of each call. An alert goes off when the clock reaches it. */
export function createFakePush(clock: Clock) {
  const permission = createStore<PushPermission>(() => 'granted');
  /** What the trainee answers to the system's prompt. */
  const answer = createStore<PushPermission>(() => 'granted');
  /** The alerts that are still to come or showing. */
  const held = createStore<LocalReminder[]>(() => []);
  const dismissed: LocalReminder[] = [];
  const seen = { prompts: 0, scheduled: [] as LocalReminder[] };
  const { onPress, press } = createFakePresses();

  const showing = () => held.getState().filter(({ at }) => at === 'now' || at <= clock.now());
  /** Every alert that has gone off, showing or not. */
  const goneOff = () => [...dismissed, ...showing()];

  async function cancel(id: string) {
    dismissed.push(...showing().filter((alert) => alert.id === id));
    held.setState((alerts) => alerts.filter((alert) => alert.id !== id), true);
  }

  const push: Push = {
    checkPermission: async () => permission.getState(),
    async requestPermission() {
      if (permission.getState() === 'unasked') {
        seen.prompts += 1;
        permission.setState(answer.getState());
      }
      return permission.getState() === 'granted' ? 'granted' : 'denied';
    },
    async register() {},
    async schedule(reminder) {
      await cancel(reminder.id);
      seen.scheduled.push(reminder);
      held.setState((alerts) => [...alerts, reminder], true);
    },
    cancel,
    list: async () => held.getState().map(({ id }) => id),
    onPress,
  };
  return { ...push, permission, answer, held, seen, showing, goneOff, press };
}
