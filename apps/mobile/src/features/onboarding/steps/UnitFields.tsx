import { useController } from 'react-hook-form';

import { UnitPicker } from '../../profile/UnitPicker';
import type { StepProps } from '../useProfileForm';

export function UnitFields({ form: { control } }: StepProps) {
  const weight = useController({ control, name: 'weightUnit' }).field;
  const distance = useController({ control, name: 'distanceUnit' }).field;
  return <UnitPicker weightUnit={weight} distanceUnit={distance} />;
}
