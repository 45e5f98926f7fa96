import { dayOf, formatDay } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { useUser } from '../../context/AppContext';
import { ListGroup, ListRow } from '../../ui';
import { ExportCsvRow } from '../import/export/ExportCsvRow';
import { useMembership } from '../membership/useMembership';
import { useSyncStatus } from './sync/useSyncStatus';

function membershipWords(isActive: boolean, expiresAt: string | null): string {
  if (!isActive) return 'Ended';
  return expiresAt ? `Until ${formatDay(dayOf(Date.parse(expiresAt)), 'd MMM yyyy')}` : 'Active';
}

export function AccountRows() {
  const membership = membershipWords(useMembership() === 'active', useUser().entitlementExpiresAt);
  const sync = useSyncStatus();
  const { navigate } = useNavigation();
  return (
    <ListGroup title="Account">
      <ListRow
        icon="card-outline"
        title="Membership"
        value={membership}
        onPress={() => navigate('Membership')}
      />
      <ListRow icon={sync.icon} title="Sync" value={sync.label} onPress={() => navigate('Sync')} />
      <ListRow icon="download-outline" title="Import history" onPress={() => navigate('Import')} />
      <ExportCsvRow />
    </ListGroup>
  );
}
