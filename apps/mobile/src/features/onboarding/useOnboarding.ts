import { dayOf } from '@plimsoll/training';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAccount, useServices } from '../../context/AppContext';
import { useAction } from '../../context/useAction';
import { dropDraft, useKeepDraft, type Draft } from './draft';
import { firstEntries } from './profileEntries';
import { STEPS } from './steps';
import { useProfileForm } from './useProfileForm';
import { useStepScroll } from './useStepScroll';

export function useOnboarding(draft: Draft) {
  const account = useAccount();
  const { clock, device, newId } = useServices();
  const form = useProfileForm(draft.fields);
  const [stepIndex, setStepIndex] = useState(draft.stepIndex);
  // One id for every try, so that a save which failed halfway leaves no stray program.
  const [id] = useState(newId);
  const { scrollRef, showErrorIn } = useStepScroll(form);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLast = stepIndex === STEPS.length - 1;
  useKeepDraft(form, stepIndex);

  const finish = useAction(async () => {
    await account.records.save(firstEntries(form.getValues(), { id, today: dayOf(clock.now()) }));
    await dropDraft(account);
  });

  /** False on the first step, where Android's back button leaves the app. */
  const back = useCallback(() => {
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    return stepIndex > 0;
  }, [stepIndex]);

  useFocusEffect(useCallback(() => device.watchBackButton(back), [device, back]));

  async function next() {
    const isValid = await form.trigger(step.fields);
    if (!isValid) showErrorIn(step.fields);
    else if (isLast) finish.mutate();
    else setStepIndex(stepIndex + 1);
  }

  return { form, step, stepIndex, isLast, isSaving: finish.isPending, scrollRef, back, next };
}
