import { useState } from 'react';

import { ListRow } from '../../../ui';
import type { WeightsEditor } from './useWeights';
import { WeightSheet } from './WeightSheet';

interface WeightRowProps extends WeightsEditor {
  title: string;
  name: 'bar' | 'stackStep';
}

export function WeightRow({ title, name, weights, change }: WeightRowProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        value={`${weights[name]} ${weights.unit}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <WeightSheet
          title={title}
          unit={weights.unit}
          initial={weights[name]}
          onSave={(weight) => change((latest) => ({ ...latest, [name]: weight }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
