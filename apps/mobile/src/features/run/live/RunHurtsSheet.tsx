import type { BodyArea } from '@plimsoll/training';
import { useState } from 'react';

import { useAccount, useServices } from '../../../context/AppContext';
import { BottomSheet, Button, ChoiceCard, Notice, Stack, useLargeText } from '../../../ui';
import { useSheetAction } from '../../forms/useSheetAction';
import { handleCommand } from '../../session/commands';
import { PainAdvice, PainAreaChips } from '../../session/painParts';
import { withPain, type PainResponse } from '../guidance/stepChanges';
import { changeRun } from '../recording/runStore';
import { commandFor, type RunOutline } from './useRun';

const RESPONSES = [
  {
    value: 'walk',
    icon: 'walk',
    title: 'Walk the rest',
    subtitle: 'Less impact, and it still counts',
  },
  { value: 'jog', icon: 'runner', title: 'Jog gently', subtitle: 'Only if it is mild and fading' },
  { value: 'stop', icon: 'flag', title: 'Stop here', subtitle: 'What you have run is saved' },
] as const;

export function RunHurtsSheet({ run, onClose }: { run: RunOutline; onClose: () => void }) {
  const account = useAccount();
  const { clock } = useServices();
  const largeText = useLargeText();
  const [area, setArea] = useState<BodyArea>();
  const [response, setResponse] = useState<PainResponse>('walk');

  const respond = useSheetAction(async (where: BodyArea) => {
    await changeRun(account.active, run.id, (latest) =>
      withPain(latest, where, response, clock.now()),
    );
    if (response === 'stop') await handleCommand(account, commandFor(run, 'finish'), clock.now());
  }, onClose);

  return (
    <BottomSheet
      visible
      title="Where does it hurt?"
      onClose={onClose}
      footer={
        <>
          {respond.failure}
          {!largeText && <PainAdvice />}
          <Button
            label={response === 'stop' ? 'End run' : 'Ease off'}
            tone="run"
            disabled={!area}
            loading={respond.isPending}
            onPress={() => area && respond.run(area)}
          />
        </>
      }
    >
      <PainAreaChips tone="run" value={area} onChange={setArea} />
      {largeText && area && <PainAdvice />}
      {area ? (
        <Stack gap="sm" role="radiogroup" aria-label="What to do">
          {RESPONSES.map(({ value, ...words }) => (
            <ChoiceCard
              key={value}
              {...words}
              tone="run"
              selected={value === response}
              onPress={() => setResponse(value)}
            />
          ))}
        </Stack>
      ) : (
        <Notice
          kind="warning"
          message="Chest pain, faintness or trouble breathing? Stop now and call emergency services."
        />
      )}
    </BottomSheet>
  );
}
