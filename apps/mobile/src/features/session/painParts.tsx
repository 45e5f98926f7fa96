import { BODY_AREAS, STRESS_LABELS, type BodyArea } from '@plimsoll/training';

import type { Tone } from '../../theme/tokens';
import { ChipGroup, Icon, Row, Text } from '../../ui';

export const AREA_OPTIONS = BODY_AREAS.map((value) => ({ value, label: STRESS_LABELS[value] }));

interface PainAreaChipsProps {
  value: BodyArea | undefined;
  onChange: (area: BodyArea) => void;
  tone?: Tone;
}

export function PainAreaChips(props: PainAreaChipsProps) {
  return <ChipGroup label="Where it hurts" hideLabel options={AREA_OPTIONS} {...props} />;
}

export function PainAdvice() {
  return (
    <Row align="flex-start">
      <Icon name="warning-outline" size={18} tone="danger" />
      <Text variant="caption" tone="muted" grow>
        If the pain is sharp or getting worse, stop and seek medical care. This is not a diagnosis.
      </Text>
    </Row>
  );
}
