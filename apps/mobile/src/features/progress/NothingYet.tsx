import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { EmptyState } from '../../ui';

/** What a tab shows until there is training to fill it. */
export function NothingYet(words: Omit<ComponentProps<typeof EmptyState>, 'action'>) {
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('Tabs', { screen: 'Today' });
  return <EmptyState {...words} action={{ label: 'See your next session', onPress }} />;
}
