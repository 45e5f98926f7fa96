import { useController, useWatch } from 'react-hook-form';

import { ChipGroup, Stack, Text } from '../../../ui';
import { hasOwnDumbbells, HEAVIEST_DUMBBELL } from '../dumbbells';
import type { StepProps } from '../useProfileForm';

export function DumbbellField({ form: { control } }: StepProps) {
  const { field } = useController({ control, name: 'dumbbellSet' });
  const [location, equipment, unit] = useWatch({
    control,
    name: ['location', 'equipment', 'weightUnit'],
  });
  if (!hasOwnDumbbells({ location, equipment })) return null;

  const limits = Object.entries(HEAVIEST_DUMBBELL).map(([value, heaviest]) => ({
    value,
    label: `${heaviest[unit]} ${unit}`,
  }));
  return (
    <Stack gap="sm">
      <ChipGroup
        label="Your dumbbells go up to"
        options={[...limits, { value: 'full', label: 'More' }]}
        value={field.value}
        onChange={field.onChange}
      />
      <Text variant="caption" tone="muted">
        You can list the exact weights later, in Profile.
      </Text>
    </Stack>
  );
}
