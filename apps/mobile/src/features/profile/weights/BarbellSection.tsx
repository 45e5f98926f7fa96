import { useState } from 'react';

import { useAction } from '../../../context/useAction';
import { ListGroup, ListRow } from '../../../ui';
import { PlateRow } from './PlateRow';
import type { WeightsEditor } from './useWeights';
import { pairsOf, plateSizes, withPairsAdded } from './weightChanges';
import { WeightRow } from './WeightRow';
import { WeightSheet } from './WeightSheet';

export function BarbellSection({ weights, change }: WeightsEditor) {
  const [isAdding, setAdding] = useState(false);
  const { mutate } = useAction(change);
  return (
    <>
      <ListGroup title="Barbell and plates">
        <WeightRow title="Empty bar" name="bar" weights={weights} change={change} />
        {plateSizes(weights).map((size) => (
          <PlateRow
            key={size}
            size={size}
            unit={weights.unit}
            pairs={pairsOf(weights, size)}
            onAdd={(count) => mutate((latest) => withPairsAdded(latest, size, count))}
          />
        ))}
        <ListRow
          icon="add"
          title="Another plate"
          tone="accent"
          trailing={null}
          onPress={() => setAdding(true)}
        />
      </ListGroup>
      {isAdding && (
        <WeightSheet
          title="Another plate"
          unit={weights.unit}
          onSave={(size) => change((latest) => withPairsAdded(latest, size, 1))}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
