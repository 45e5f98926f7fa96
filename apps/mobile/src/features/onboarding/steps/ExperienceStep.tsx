import { EXPERIENCE_LABELS, type Experience } from '@plimsoll/training';
import { useController, useWatch } from 'react-hook-form';

import { includesRunning } from '../profileFields';
import type { StepProps } from '../useProfileForm';
import { ChoiceList, type Choice } from './ChoiceList';
import { RunningFields } from './RunningFields';
import { UnitFields } from './UnitFields';

const EXPERIENCES: Choice<Experience>[] = [
  { value: 'beginner', subtitle: 'New to it, or back after a long break' },
  { value: 'intermediate', subtitle: 'Six months or more of steady training' },
  { value: 'advanced', subtitle: 'Years of following a program' },
];

export function LevelField({ form: { control } }: StepProps) {
  const { field, fieldState } = useController({ control, name: 'experience' });
  return (
    <ChoiceList
      label="Experience"
      choices={EXPERIENCES}
      titles={EXPERIENCE_LABELS}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function ExperienceStep({ form }: StepProps) {
  const goal = useWatch({ control: form.control, name: 'goal' });
  return (
    <>
      <LevelField form={form} />
      <UnitFields form={form} />
      {includesRunning(goal) && <RunningFields form={form} />}
    </>
  );
}
