import type { Equipment } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import { useTrainee } from '../../../context/useRecords';
import { EmptyState, ListGroup, Text } from '../../../ui';
import { BarbellSection } from './BarbellSection';
import { RackSection } from './RackSection';
import { OtherUnitNotice, StandardSetButton } from './standardSet';
import { useWeights } from './useWeights';
import { WeightRow } from './WeightRow';

/** A section for each kind of weight in the trainee's equipment. */
export function OwnedWeights() {
  const { equipment } = useTrainee().profile;
  const { navigate } = useNavigation();
  const editor = useWeights();
  const hasAny = (...kinds: Equipment[]) => kinds.some((kind) => equipment.includes(kind));

  if (!hasAny('barbell', 'dumbbells', 'kettlebell', 'cables', 'machines')) {
    return (
      <EmptyState
        icon="barbell-outline"
        title="You train without weights"
        message="Add a barbell, dumbbells or a kettlebell to your equipment, then list their sizes here."
        action={{ label: 'Edit equipment', onPress: () => navigate('EditProfile') }}
      />
    );
  }
  return (
    <Fragment key={editor.weights.unit}>
      <Text tone="muted">Your targets use only the weights that you have.</Text>
      <OtherUnitNotice />
      {hasAny('barbell') && <BarbellSection {...editor} />}
      {hasAny('dumbbells') && <RackSection rack="dumbbells" {...editor} />}
      {hasAny('kettlebell') && <RackSection rack="kettlebells" {...editor} />}
      {hasAny('cables', 'machines') && (
        <ListGroup title="Machines and cables">
          <WeightRow title="Step between pins" name="stackStep" {...editor} />
        </ListGroup>
      )}
      <StandardSetButton />
    </Fragment>
  );
}
