import type { LocalReminder, Services } from '../../../services';

/** Keeps the phone's alerts of one group the same as a list, and touches only those that differ. */
export function createAlertGroup(name: string, { push, clock }: Services) {
  const prefix = `${name}.`;
  /** What the phone holds, by id. Null is one from before this launch, whose content is unknown. */
  let held: Map<string, LocalReminder | null> | undefined;

  async function leftFromLastLaunch() {
    const ids = (await push.list()).filter((id) => id.startsWith(prefix));
    return new Map<string, LocalReminder | null>(ids.map((id) => [id, null]));
  }

  const hasGoneOff = ({ at }: LocalReminder) => at !== 'now' && at <= clock.now();

  function canStay(alert: LocalReminder | null, wanted: LocalReminder | undefined): boolean {
    if (!wanted) return false;
    if (!alert) return wanted.at === 'now' || hasGoneOff(wanted);
    // Once an alert has gone off, it no longer matters when.
    const at = hasGoneOff(alert) && hasGoneOff(wanted) ? alert.at : wanted.at;
    return JSON.stringify(alert) === JSON.stringify({ ...wanted, at });
  }

  return async function keep(alerts: LocalReminder[]): Promise<void> {
    held ??= await leftFromLastLaunch();
    const allowed = alerts.length > 0 && (await push.checkPermission()) === 'granted';
    const wanted = allowed ? alerts.map((alert) => ({ ...alert, id: prefix + alert.id })) : [];

    for (const [id, alert] of held) {
      const successor = wanted.find((other) => other.id === id);
      if (canStay(alert, successor)) continue;
      await push.cancel(id);
      held.delete(id);
    }
    for (const alert of wanted) {
      if (held.has(alert.id) || hasGoneOff(alert)) continue;
      await push.schedule(alert);
      held.set(alert.id, alert);
    }
  };
}
