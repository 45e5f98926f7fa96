import type { Exercise } from '@plimsoll/training';

import type { Tone } from '../../theme/tokens';
import { Card, Icon, Row, SectionHeader, Stack, Text, type IconName } from '../../ui';

export function Technique({ exercise }: { exercise: Exercise }) {
  return (
    <Card>
      <Stack gap="sm">
        <SectionHeader title="Set-up" />
        <Text>{exercise.setup}</Text>
      </Stack>
      <Points title="Cues" icon="checkmark-circle" tone="progress" points={exercise.cues} />
      <Points
        title="Common mistakes"
        icon="close-circle"
        tone="danger"
        points={exercise.mistakes}
      />
    </Card>
  );
}

interface PointsProps {
  title: string;
  icon: IconName;
  tone: Tone;
  points: readonly string[];
}

function Points({ title, icon, tone, points }: PointsProps) {
  return (
    <Stack gap="sm">
      <SectionHeader title={title} />
      {points.map((point) => (
        <Row key={point} align="flex-start">
          <Icon name={icon} tone={tone} />
          <Text grow>{point}</Text>
        </Row>
      ))}
    </Stack>
  );
}
