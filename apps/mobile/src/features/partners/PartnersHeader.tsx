import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScreenHeader } from '../../ui';

export function PartnersHeader({ children }: { children?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <ScreenHeader title="Train Together" onBack={navigation.goBack}>
      {children}
    </ScreenHeader>
  );
}
