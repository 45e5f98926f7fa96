import { DEFAULT_WEIGHTS } from '@plimsoll/training';
import { useState } from 'react';

import { useAction } from '../../../context/useAction';
import { Button, Row, SectionHeader, Stack } from '../../../ui';
import { RangeSheet } from './RangeSheet';
import { SizeGrid } from './SizeGrid';
import type { WeightsEditor } from './useWeights';
import { lightestFirst, withAdded, withToggled, type Rack } from './weightChanges';
import { WeightSheet } from './WeightSheet';

const NOUNS = { dumbbells: 'dumbbell', kettlebells: 'kettlebell' };

export function RackSection({ rack, weights, change }: WeightsEditor & { rack: Rack }) {
  const { unit } = weights;
  const noun = NOUNS[rack];
  const { mutate } = useAction(change);
  const [sheet, setSheet] = useState<'range' | 'another' | null>(null);
  const close = () => setSheet(null);
  // An odd size keeps its place when it is switched off, so that tiles don't move under a thumb.
  const [atFirst] = useState(weights[rack]);

  return (
    <Stack gap="sm">
      <SectionHeader title={rack} trailing={`Tap what you have, in ${unit}`} />
      <SizeGrid
        sizes={lightestFirst(DEFAULT_WEIGHTS[unit][rack], atFirst, weights[rack])}
        owned={weights[rack]}
        noun={`${unit} ${noun}`}
        onToggle={(size) => mutate((latest) => withToggled(latest, rack, size))}
      />
      <Row align="stretch">
        <Button
          label="Set a range"
          aria-label={`Set a range of ${rack}`}
          variant="secondary"
          compact
          grow
          onPress={() => setSheet('range')}
        />
        <Button
          label="Another size"
          aria-label={`Another size of ${noun}`}
          variant="secondary"
          compact
          grow
          onPress={() => setSheet('another')}
        />
      </Row>
      {sheet === 'range' && (
        <RangeSheet
          unit={unit}
          onSave={(sizes) => change((latest) => ({ ...latest, [rack]: sizes }))}
          onClose={close}
        />
      )}
      {sheet === 'another' && (
        <WeightSheet
          title={`Another ${noun}`}
          unit={unit}
          onSave={(size) => change((latest) => withAdded(latest, rack, size))}
          onClose={close}
        />
      )}
    </Stack>
  );
}
