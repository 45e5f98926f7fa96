import { useNavigation } from '@react-navigation/native';

import { useSettings } from '../../context/useRecords';
import { ListGroup, ListRow } from '../../ui';
import { WeightsLink } from './weights/WeightsLink';

export function TrainingRows() {
  const { weightUnit, distanceUnit } = useSettings();
  const { navigate } = useNavigation();
  return (
    <ListGroup>
      <ListRow icon="refresh" title="Regenerate program" onPress={() => navigate('EditProfile')} />
      <ListRow icon="people-outline" title="Train Together" onPress={() => navigate('Partners')} />
      <ListRow icon="body-outline" title="Exercises" onPress={() => navigate('Catalog')} />
      <WeightsLink />
      <ListRow
        icon="speedometer-outline"
        title="Units"
        value={`${weightUnit} · ${distanceUnit}`}
        onPress={() => navigate('Units')}
      />
    </ListGroup>
  );
}
