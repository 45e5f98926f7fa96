import { canEquip, exerciseById } from '@plimsoll/training';

import { useTrainee } from '../../context/useRecords';
import { Notice, SegmentedControl, type Option } from '../../ui';

export type Span = 'today' | 'forGood';

const SPANS: Option<Span>[] = [
  { value: 'today', label: 'Just today' },
  { value: 'forGood', label: 'For good' },
];

interface SwapSpanProps {
  /** The exercise that is to come in. */
  exerciseId?: string;
  value: Span;
  onChange: (span: Span) => void;
}

export function SwapSpan({ exerciseId, value, onChange }: SwapSpanProps) {
  const { equipment } = useTrainee().profile;
  const isOutOfReach = !!exerciseId && !canEquip(exerciseById(exerciseId), equipment);
  return (
    <>
      {value === 'forGood' && isOutOfReach && (
        <Notice
          kind="warning"
          message="Your plan will use it once its equipment is in your profile."
        />
      )}
      <SegmentedControl
        label="For how long"
        hideLabel
        options={SPANS}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
