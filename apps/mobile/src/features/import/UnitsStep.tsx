import type { Units } from '@plimsoll/training';
import { useState } from 'react';

import { useSettings } from '../../context/useRecords';
import { Button, Headline, Notice, Screen, ScreenHeader } from '../../ui';
import { UnitPicker } from '../profile/UnitPicker';

interface UnitsStepProps {
  question: string;
  onAnswer: (units: Units) => void;
  onBack: () => void;
}

export function UnitsStep({ question, onAnswer, onBack }: UnitsStepProps) {
  const own = useSettings();
  const [weightUnit, setWeightUnit] = useState(own.weightUnit);
  const [distanceUnit, setDistanceUnit] = useState(own.distanceUnit);
  return (
    <Screen
      header={<ScreenHeader title="Import" onBack={onBack} />}
      footer={
        <Button
          label={`Read as ${weightUnit} and ${distanceUnit}`}
          onPress={() => onAnswer({ weightUnit, distanceUnit })}
        />
      }
    >
      <Headline title="Which units?" subtitle={question} />
      <UnitPicker
        weightUnit={{ value: weightUnit, onChange: setWeightUnit }}
        distanceUnit={{ value: distanceUnit, onChange: setDistanceUnit }}
      />
      <Notice
        message={`Pick what the other app was set to. Plimsoll will show everything in ${own.weightUnit} and ${own.distanceUnit}.`}
      />
    </Screen>
  );
}
