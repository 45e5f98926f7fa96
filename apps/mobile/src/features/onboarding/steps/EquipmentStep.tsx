import { EQUIPMENT, EQUIPMENT_LABELS } from '@plimsoll/training';
import type { PropsWithChildren } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { sizes } from '../../../theme/tokens';
import { Chip, ChoiceCard, Row } from '../../../ui';
import type { StepProps } from '../useProfileForm';
import { DumbbellField } from './DumbbellField';
import { toggled } from './toggled';

export function EquipmentStep({ form }: StepProps) {
  return (
    <EquipmentField form={form}>
      <DumbbellField form={form} />
    </EquipmentField>
  );
}

export function EquipmentField({ form: { control }, children }: PropsWithChildren<StepProps>) {
  const { field } = useController({ control, name: 'equipment' });
  return (
    <>
      <Row wrap align="stretch" role="group" aria-label="Equipment">
        {EQUIPMENT.map((item) => (
          <Chip
            key={item}
            label={EQUIPMENT_LABELS[item]}
            selected={field.value.includes(item)}
            onPress={() => field.onChange(toggled(item, field.value, EQUIPMENT))}
            style={styles.half}
          />
        ))}
      </Row>
      {children}
      <ChoiceCard
        title="No equipment"
        subtitle="A whole program with body weight alone"
        selected={field.value.length === 0}
        onPress={() => field.onChange([])}
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, width: '45%', minHeight: sizes.button } });
