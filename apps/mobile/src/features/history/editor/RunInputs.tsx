import { RUN_KIND_LABELS, RUN_KINDS } from '@plimsoll/training';
import { useController, useFormContext } from 'react-hook-form';

import { Field, SegmentedControl } from '../../../ui';
import { EffortPicker } from '../../run/summary/EffortPicker';
import { RunSizeInputs } from '../../run/summary/RunSizeInputs';
import { RUN_MODE_LABELS } from '../sessionWords';
import type { RunFields } from './sessionFields';

const MODES = Object.entries(RUN_MODE_LABELS).map(([value, label]) => ({ value, label }));
const KINDS = RUN_KINDS.map((value) => ({ value, label: RUN_KIND_LABELS[value] }));

interface RunInputsProps {
  /** The plan's target settles the kind of run. */
  hasTarget: boolean;
  wasMeasured: boolean;
}

export function RunInputs({ hasTarget, wasMeasured }: RunInputsProps) {
  const { control } = useFormContext<RunFields>();
  const mode = useController({ control, name: 'mode' }).field;
  const kind = useController({ control, name: 'kind' }).field;
  const rpe = useController({ control, name: 'rpe' }).field;
  return (
    <>
      <Field
        hint={wasMeasured ? 'Changing either keeps the route, but clears the splits.' : undefined}
      >
        <RunSizeInputs control={control} />
      </Field>
      <SegmentedControl
        label="Where"
        tone="run"
        options={MODES}
        value={mode.value}
        onChange={mode.onChange}
      />
      {!hasTarget && (
        <SegmentedControl
          label="Kind"
          tone="run"
          options={KINDS}
          value={kind.value}
          onChange={kind.onChange}
        />
      )}
      <EffortPicker value={rpe.value} onChange={rpe.onChange} />
    </>
  );
}
