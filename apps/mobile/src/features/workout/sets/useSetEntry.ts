import { zodResolver } from '@hookform/resolvers/zod';
import type { SetLog } from '@plimsoll/training';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAccount, useServices } from '../../../context/AppContext';
import { useTrainee } from '../../../context/useRecords';
import { useOnLeaving } from '../../forms/useOnLeaving';
import { plannedAim, type CurrentSet } from '../currentSet';
import { holdOf, secondsHeld } from '../hold';
import { isLikelyTypo } from '../likelyTypo';
import { usePlayer } from '../player/PlayerContext';
import { keepDraft } from '../setChanges';
import { setFieldsOf, setFieldsSchema } from '../setFields';

/** The form behind the current set. */
export function useSetEntry(current: CurrentSet) {
  const { lift, exercise, aim } = current;
  const { active } = useAccount();
  const { clock, device } = useServices();
  const { workout, send } = usePlayer();
  const trainee = useTrainee();
  const [doubted, setDoubted] = useState<SetLog | null>(null);

  const unit = trainee.settings.weightUnit;
  const schema = setFieldsSchema(exercise, unit, aim.loadKg);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: setFieldsOf(aim, unit) });
  const isDoubtful = (set: SetLog) =>
    isLikelyTypo(set, plannedAim(lift, trainee), exercise.resistance);

  const hold = holdOf(workout, current.liftIndex);

  function enterSecondsHeld() {
    const seconds = secondsHeld(hold, clock.now());
    if (seconds !== undefined) form.setValue('amount', String(seconds));
  }

  function logAsTyped(set: SetLog) {
    setDoubted(null);
    send({ type: 'logSet', set }, () => device.vibrate('tap'));
  }

  function log(rpe?: number) {
    enterSecondsHeld();
    void form.handleSubmit((typed) => {
      const set = rpe ? { ...typed, rpe } : typed;
      if (isDoubtful(set)) setDoubted(set);
      else logAsTyped(set);
    })();
  }

  /** Lets what was typed outlive a look at another lift, and reach the plates and the wrist. */
  function keepTyped() {
    const { data: set } = schema.safeParse(form.getValues());
    if (!set || isDoubtful(set)) return;
    if (set.loadKg === aim.loadKg && set.reps === aim.reps && set.seconds === aim.seconds) return;
    // The fields still hold it, and logging the set will report a full disk.
    active
      .update(workout.id, (latest) =>
        latest.type === 'strength' ? keepDraft(latest, current, set) : latest,
      )
      .catch(() => undefined);
  }

  // A field keeps its focus as the phone locks, and hears no blur as the player closes.
  useOnLeaving(keepTyped);

  const timer = {
    hold,
    onStart: form.handleSubmit(({ seconds = 0 }) => send({ type: 'startHold', seconds })),
    onStop() {
      enterSecondsHeld();
      keepTyped();
      send({ type: 'stopHold' });
    },
  };

  return { form, timer, log, keepTyped, doubted, logAsTyped, dropDoubted: () => setDoubted(null) };
}
