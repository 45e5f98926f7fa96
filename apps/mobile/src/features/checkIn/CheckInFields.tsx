import {
  BODY_AREAS,
  RESTRICTIONS,
  STRESS_LABELS,
  type BodyArea,
  type Stress,
} from '@plimsoll/training';
import { Controller, useController } from 'react-hook-form';

import { Card, ChipGroup, LabelledSlider } from '../../ui';
import type { CheckInForm } from './useCheckInForm';

const SCALES = [
  { name: 'energy', label: 'Energy', minLabel: 'Drained', maxLabel: 'Full of energy' },
  { name: 'soreness', label: 'Soreness', minLabel: 'Fresh', maxLabel: 'Very sore' },
  { name: 'stress', label: 'Stress', minLabel: 'Calm', maxLabel: 'Very stressed' },
] as const;

function optionsFor<T extends Stress>(stresses: readonly T[]) {
  return stresses.map((value) => ({ value, label: STRESS_LABELS[value] }));
}

/** Longest first, which wraps them two and two. */
const TO_AVOID = optionsFor(RESTRICTIONS).sort((a, b) => b.label.length - a.label.length);

export function CheckInFields({ control }: Pick<CheckInForm, 'control'>) {
  const { field: pain } = useController({ control, name: 'pain' });
  const { field: areas, fieldState: areasState } = useController({ control, name: 'painAreas' });
  const { field: restrictions } = useController({ control, name: 'restrictions' });

  // Pain and its place go together: a place with a pain of 0 would change nothing.
  const changePain = (level: number) => {
    pain.onChange(level);
    if (level === 0) areas.onChange([]);
  };
  const changeAreas = (picked: BodyArea[]) => {
    if (picked.length > 0 && pain.value === 0) pain.onChange(1);
    areas.onChange(picked);
  };

  return (
    <>
      <Card>
        {SCALES.map(({ name, ...words }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field: { value, onChange } }) => (
              <LabelledSlider {...words} min={1} max={5} value={value} onChange={onChange} />
            )}
          />
        ))}
        <LabelledSlider
          label="Pain"
          minLabel="None"
          maxLabel="Severe"
          min={0}
          max={5}
          tone={pain.value > 0 ? 'conservative' : undefined}
          value={pain.value}
          onChange={changePain}
        />
      </Card>
      <ChipGroup
        multiple
        label="Where is the pain?"
        options={optionsFor(BODY_AREAS)}
        value={areas.value}
        onChange={changeAreas}
        error={areasState.error?.message}
      />
      <ChipGroup
        multiple
        label="Avoid today"
        options={TO_AVOID}
        value={restrictions.value}
        onChange={restrictions.onChange}
      />
    </>
  );
}
