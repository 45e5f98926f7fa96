import { useEffect } from 'react';

import { useSettings } from '../../../context/useRecords';
import { useSave } from '../../../context/useSave';
import { Button } from '../../../ui';
import { DeniedNotice } from './DeniedNotice';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { usePushPermission } from './usePushPermission';

/** Asks for permission as a session opens, when alerts are first of use, and explains a denial. */
export function AlertPermission({ missed }: { missed: string }) {
  const settings = useSettings();
  const save = useSave();
  const { permission, request, wasJustAsked } = usePushPermission();

  const shouldAsk = settings.notifications && permission === 'unasked';
  useEffect(() => {
    if (shouldAsk) request();
  }, [shouldAsk, request]);

  if (wasJustAsked && permission === 'granted') return <ExactAlarmNotice />;
  if (!settings.notifications || permission !== 'denied') return null;
  const switchOff = () =>
    save.mutate([{ kind: 'settings', body: { ...settings, notifications: false } }]);
  return (
    <>
      <DeniedNotice missed={missed} />
      <Button label="Go on without alerts" variant="outline" compact onPress={switchOff} />
    </>
  );
}
