import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors, tones } from '../../theme/tokens';
import { useRefresh } from './usePartners';

/** A list's `refreshControl`. It spins only for a pull, not for a refresh in the background. */
export function usePullToRefresh() {
  const refresh = useRefresh();
  const [pulled, setPulled] = useState(false);

  async function onPull() {
    setPulled(true);
    await refresh();
    setPulled(false);
  }

  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={onPull}
      tintColor={tones.accent.solid}
      colors={[tones.accent.solid]}
      progressBackgroundColor={colors.raised}
    />
  );
}
