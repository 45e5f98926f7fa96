import type { History } from '@plimsoll/training';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../context/AppContext';
import { useHistory } from '../../context/useRecords';
import { spacing } from '../../theme/tokens';
import { EmptyState, Loading, Stack } from '../../ui';
import { RepairButton } from '../repair/RepairButton';

/** Holds back what would be wrong if it were worked out from the latest months alone. */
export function WholeHistory({ children }: { children: (history: History) => ReactNode }) {
  const { records } = useAccount();
  const { history, status } = useHistory();
  if (status === 'whole') return children(history);
  if (status === 'loading') return <Loading label="Reading your older training" />;
  return (
    <>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="Older training could not be read"
        message="Nothing has been changed. If it fails again, restart the app."
        action={{ label: 'Try again', onPress: () => void records.loadHistory() }}
      />
      <Stack align="center" style={styles.repair}>
        <RepairButton />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ repair: { paddingBottom: spacing.lg } });
