import { zodResolver } from '@hookform/resolvers/zod';
import {
  correctRun,
  formatClock,
  isBelievable,
  type RunSession,
  type RunSize,
  type Session,
} from '@plimsoll/training';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useSettings } from '../../../context/useRecords';
import { useOnLeaving } from '../../forms/useOnLeaving';
import { useSessionEdit } from '../../session/savedSession';
import { runSizeFieldsOf, runSizeSchema } from './runSizeFields';

export type RunSizeForm = ReturnType<typeof useRunSize>;

/** A saved run's typed distance and time. They save themselves, unless they look like a slip. */
export function useRunSize(session: RunSession, onDone: () => void) {
  const unit = useSettings().distanceUnit;
  // Corrections start from the run as recorded, so typing the old distance brings its splits back.
  const [recorded] = useState(session);
  const [doubted, setDoubted] = useState<RunSize | null>(null);
  const edit = useSessionEdit(session.id);
  const lastEdit = useSessionEdit(session.id);
  const schema = runSizeSchema(recorded, unit);
  const form = useForm({
    defaultValues: runSizeFieldsOf(recorded, unit),
    resolver: zodResolver(schema),
    mode: 'onBlur',
  });
  const typed = schema.safeParse(useWatch({ control: form.control })).data;

  const isDoubtful = (size: RunSize) =>
    size.distanceKm === 0 || (correctRun(recorded, size) !== recorded && !isBelievable(size));

  function resize(saved: Session, size: RunSize): Session {
    if (saved.type !== 'run' || correctRun(saved, size) === saved) return saved;
    const { run, durationSec, endedAt } = correctRun(recorded, size);
    return { ...saved, durationSec, endedAt, run: { ...run, rpe: saved.run.rpe } };
  }

  function saveAndLeave(size: RunSize) {
    setDoubted(null);
    lastEdit.mutate((saved) => resize(saved, size), { onSuccess: onDone });
  }

  function saveIfSound() {
    if (typed && !isDoubtful(typed)) edit.mutate((saved) => resize(saved, typed));
  }
  useOnLeaving(saveIfSound);

  return {
    control: form.control,
    typed,
    saveIfSound,
    enterTime: (durationSec: number) => form.setValue('time', formatClock(durationSec)),
    submit: () =>
      void form.handleSubmit((size) =>
        isDoubtful(size) ? setDoubted(size) : saveAndLeave(size),
      )(),
    doubted,
    saveAndLeave,
    retype: () => setDoubted(null),
  };
}
