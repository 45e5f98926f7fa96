import { useNavigation } from '@react-navigation/native';

import { IconTile, ListGroup, ListRow } from '../../ui';

export function ImportOffer() {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        title="Import your history"
        subtitle="Coming from another app? Start from your own numbers."
        leading={<IconTile icon="download-outline" />}
        onPress={() => navigation.navigate('Import')}
      />
    </ListGroup>
  );
}
