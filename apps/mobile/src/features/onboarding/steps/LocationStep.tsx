import { EQUIPMENT_AT, LOCATION_LABELS, type TrainingLocation } from '@plimsoll/training';
import { useController } from 'react-hook-form';

import type { StepProps } from '../useProfileForm';
import { ChoiceList, type Choice } from './ChoiceList';

const LOCATIONS: Choice<TrainingLocation>[] = [
  { value: 'gym', icon: 'business', subtitle: 'Racks, barbells and machines' },
  { value: 'home', icon: 'home', subtitle: 'A few weights, or only the floor' },
  { value: 'outdoor', icon: 'sunny', subtitle: 'A park, a track or a trail' },
];

export function LocationStep({ form: { control, setValue } }: StepProps) {
  const { field, fieldState } = useController({ control, name: 'location' });

  function choose(location: TrainingLocation) {
    if (location === field.value) return;
    field.onChange(location);
    setValue('equipment', EQUIPMENT_AT[location], { shouldDirty: true });
  }

  return (
    <ChoiceList
      label="Location"
      choices={LOCATIONS}
      titles={LOCATION_LABELS}
      value={field.value}
      error={fieldState.error?.message}
      onChange={choose}
    />
  );
}
