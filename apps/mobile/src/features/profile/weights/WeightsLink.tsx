import { useNavigation } from '@react-navigation/native';

import { useTrainee } from '../../../context/useRecords';
import { ListRow } from '../../../ui';
import { isStandardSet } from './weightChanges';

export function WeightsLink() {
  const { weights } = useTrainee();
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="barbell-outline"
      title="Your weights"
      value={`${isStandardSet(weights) ? 'Standard' : 'Your own'} ${weights.unit} set`}
      onPress={() => navigate('Weights')}
    />
  );
}
