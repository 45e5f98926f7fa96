import type { Trainee } from '@plimsoll/training';

import { entitlementOf } from '../../api/membershipServer';
import type { App } from '../../context/createApp';
import type { LocalReminder } from '../../services';
import { createQueue } from '../../store/queue';
import type { ActiveSession } from '../session/activeSession';
import { createAlertGroup } from './alerts/alertGroup';
import { runAlerts } from './alerts/runAlerts';
import { trainingReminders } from './alerts/trainingReminders';
import { workoutAlerts } from './alerts/workoutAlerts';
import { glanceOf } from './glance';

export type Mirror = ReturnType<typeof createMirror>;

function sessionAlerts(session: ActiveSession, trainee: Trainee, now: number): LocalReminder[] {
  if (!trainee.settings.notifications) return [];
  return session.type === 'run' ? runAlerts(session, now) : workoutAlerts(session, trainee);
}

function notSaved({ message }: Error): LocalReminder {
  return { id: 'save', channel: 'reminders', at: 'now', title: 'That did not work', body: message };
}

/** Copies the app's state to the live activity and the alerts, one call at a time. */
export function createMirror({ services, auth }: App) {
  const { push, liveActivity, clock, crashReports } = services;
  const keepSessionAlerts = createAlertGroup('session', services);
  const keepReminders = createAlertGroup('trainingDay', services);
  const keepFailures = createAlertGroup('failure', services);

  const queue = createQueue();
  // Training goes on whatever fails here, and the next change tries again.
  const inTurn = (task: () => Promise<void>) => void queue(task).catch(crashReports.report);
  inTurn(push.register);

  function signedIn() {
    const state = auth.state.getState();
    if (state.status !== 'signedIn') return null;
    const { trainee } = state.account.records.state.getState();
    const { session } = state.account.active.state.getState();
    return trainee && { trainee, session, entitlement: entitlementOf(state.user) };
  }

  function copyGlance() {
    const who = signedIn();
    if (!who?.session) return liveActivity.end();
    return liveActivity.show(glanceOf(who.session, who.trainee, clock.now()));
  }

  function copySessionAlerts() {
    const who = signedIn();
    if (!who?.session) return keepSessionAlerts([]);
    return keepSessionAlerts(sessionAlerts(who.session, who.trainee, clock.now()));
  }

  function copyReminders() {
    const who = signedIn();
    if (!who?.trainee.settings.notifications) return keepReminders([]);
    return keepReminders(trainingReminders({ ...who, trainingOn: who.session?.day }, clock.now()));
  }

  function refreshSession() {
    inTurn(copyGlance);
    inTurn(copySessionAlerts);
  }

  const clearFailure = () => inTurn(() => keepFailures([]));

  return {
    refreshSession,
    refreshAll() {
      refreshSession();
      inTurn(copyReminders);
      clearFailure();
    },
    showFailure: (error: Error) => inTurn(() => keepFailures([notSaved(error)])),
    clearFailure,
    /** Resolves once the phone has all that was asked for so far. */
    settled: () => queue(async () => undefined),
  };
}
