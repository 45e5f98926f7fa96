import { StyleSheet, View } from 'react-native';

import { useAccount, useServices } from '../../context/AppContext';
import { useAction } from '../../context/useAction';
import type { Recovery } from '../../services';
import { spacing } from '../../theme/tokens';
import { Notice, ToggleRow } from '../../ui';
import { setConnected } from './recoveryRecords';
import { useRecoveryFeed, type FeedStatus } from './useRecoveryFeed';

const SOURCES = {
  healthStore: { icon: 'heart-outline', title: 'Health data', use: 'Sleep, heart rate and steps' },
  ring: { icon: 'ellipse-outline', title: 'Recovery ring', use: 'Counts toward your readiness' },
} as const;

const SETBACKS: Partial<Record<FeedStatus, string>> = {
  empty: 'Nothing for today yet',
  failed: 'Could not be read just now',
};

/** One source's switch, for a `ListGroup`. */
export function RecoveryToggleRow({ recovery }: { recovery: Recovery }) {
  const { icon, title, use } = SOURCES[recovery.source];
  const { records } = useAccount();
  const { device } = useServices();
  const status = useRecoveryFeed(recovery);

  const change = useAction(async (isOn: boolean) => {
    const access = isOn ? await recovery.connect() : null;
    if (access !== 'denied') await setConnected(records, recovery.source, isOn);
    return access;
  });

  return (
    <>
      <ToggleRow
        icon={icon}
        title={title}
        subtitle={SETBACKS[status] ?? use}
        value={status !== 'off'}
        disabled={change.isPending}
        onChange={change.mutate}
      />
      {(status === 'denied' || change.data === 'denied') && (
        <View style={styles.notice}>
          <Notice
            kind="warning"
            title={`${title} is not allowed`}
            message="Allow it in Settings, then switch it on again here. Until then, your check-in guides your training."
            action={{ label: 'Open Settings', onPress: device.openSettings }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});
