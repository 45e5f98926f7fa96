import { useState } from 'react';

import { useTrainee } from '../context/useRecords';
import { FREE_RUN_TITLE } from '../features/run/activeRun';
import { CueToggles } from '../features/run/guidance/CueToggles';
import { isObstacle } from '../features/run/location/LocationNotice';
import { useLocationAccess } from '../features/run/location/useLocationAccess';
import { GpsReadiness } from '../features/run/setup/GpsReadiness';
import { NoStepsAhead } from '../features/run/setup/NoStepsAhead';
import { StepsAhead } from '../features/run/setup/StepsAhead';
import { useStartRun } from '../features/run/setup/useStartRun';
import type { ScreenProps } from '../navigation/types';
import { Button, Notice, Screen, ScreenHeader, SegmentedControl } from '../ui';

const MODES = [
  { value: 'outdoor', label: 'Outdoor' },
  { value: 'treadmill', label: 'Treadmill' },
] as const;

export function RunSetupScreen({ navigation, route }: ScreenProps<'RunSetup'>) {
  const { prescription } = route.params;
  const { settings, sessions } = useTrainee();
  const lastRun = sessions.findLast((session) => session.type === 'run');
  const [mode, setMode] = useState(lastRun?.run.mode ?? 'outdoor');
  const { access, request } = useLocationAccess();
  const start = useStartRun(() => navigation.replace('Run'));

  const wantsGps = settings.location && mode === 'outdoor';
  const usesGps = wantsGps && !isObstacle(access);
  return (
    <Screen
      header={
        <ScreenHeader title={prescription?.title ?? FREE_RUN_TITLE} onBack={navigation.goBack} />
      }
      footer={
        wantsGps && access === 'unasked' ? (
          <Button
            label="Continue"
            tone="run"
            loading={request.isPending}
            onPress={() => request.mutate()}
          />
        ) : (
          <Button
            label="Start run"
            icon="play"
            tone="run"
            loading={start.isPending || (wantsGps && !access)}
            onPress={() => start.mutate({ prescription, mode, usesGps })}
          />
        )
      }
    >
      <SegmentedControl
        label="Where"
        hideLabel
        tone="run"
        options={MODES}
        value={mode}
        onChange={setMode}
      />
      {mode === 'outdoor' ? (
        <GpsReadiness access={access} />
      ) : (
        <Notice message="The screen stays on. When you finish, type the distance that the treadmill shows." />
      )}
      {prescription ? (
        <StepsAhead target={prescription.target} mode={mode} usesGps={usesGps} />
      ) : (
        <NoStepsAhead />
      )}
      <CueToggles />
    </Screen>
  );
}
