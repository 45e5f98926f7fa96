import { Icon, Row, Text } from '../../../ui';
import { useRunReading } from './useRun';

const LOOKS = {
  onPace: { words: 'On pace', icon: 'checkmark-circle', tone: 'progress' },
  tooFast: { words: 'Ease off', icon: 'arrow-down-circle', tone: 'conservative' },
  tooSlow: { words: 'Speed up', icon: 'arrow-up-circle', tone: 'conservative' },
} as const;

export function PaceAdvice() {
  const verdict = useRunReading((view) => view.verdict);
  if (!verdict) return null;
  const { words, icon, tone } = LOOKS[verdict];
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} tone={tone} />
      <Text weight="semibold" tone={tone}>
        {words}
      </Text>
    </Row>
  );
}
