import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../../context/AppContext';
import { Button, EmptyState, Screen } from '../../../ui';
import { AlertPermission } from '../../lockScreen/alerts/AlertPermission';
import { totalSetsDone, totalSetsLeft } from '../currentSet';
import type { SetEntryHandle } from '../sets/SetEntry';
import { AbandonSheet } from '../sheets/AbandonSheet';
import { AddLiftSheet } from '../sheets/AddLiftSheet';
import { FinishDialog } from '../sheets/FinishDialog';
import { LiftSheet, type LiftSheetName } from '../sheets/LiftSheet';
import { JustDone } from './JustDone';
import { LiftCard } from './LiftCard';
import { LiftList } from './LiftList';
import { usePlayer } from './PlayerContext';
import { PlayerFooter } from './PlayerFooter';
import { PlayerHeader } from './PlayerHeader';
import { RestTimer } from './RestTimer';
import { useCurrentSetInView } from './useCurrentSetInView';

export function Player() {
  const { device } = useServices();
  const { workout, send } = usePlayer();
  const [sheet, setSheet] = useState<'add' | 'finish' | 'abandon' | null>(null);
  const [liftSheet, setLiftSheet] = useState<{ liftIndex: number; name: LiftSheetName } | null>(
    null,
  );
  const entryRef = useRef<SetEntryHandle>(null);
  const inView = useCurrentSetInView(workout.liftIndex);
  useEffect(() => device.keepAwake(), [device]);

  const lift = workout.lifts[workout.liftIndex];
  const isBegun = totalSetsDone(workout) > 0;
  const close = () => setSheet(null);
  const add = () => setSheet('add');
  const finish = () =>
    isBegun && totalSetsLeft(workout) === 0 ? send({ type: 'finish' }) : setSheet('finish');

  return (
    <Screen
      {...inView.screen}
      header={<PlayerHeader onFinish={finish} />}
      pinned={<RestTimer />}
      footer={
        <PlayerFooter onRate={(rpe) => entryRef.current?.log(rpe)} onAdd={add} onFinish={finish} />
      }
    >
      {lift ? (
        <>
          <View {...inView.content}>
            <JustDone />
            <LiftCard
              key={`${workout.liftIndex}/${lift.exerciseId}`}
              lift={lift}
              entry={{ ref: entryRef, frame: inView.row }}
              onOpen={(name) => setLiftSheet({ liftIndex: workout.liftIndex, name })}
            />
          </View>
          <AlertPermission missed="when a rest is over" />
          <LiftList onAdd={add} onShownAgain={inView.toTop} />
          <Button
            label="Abandon workout"
            variant="ghost"
            tone="danger"
            compact
            onPress={() => setSheet(isBegun ? 'abandon' : 'finish')}
          />
        </>
      ) : (
        <EmptyState
          icon="barbell"
          title="Your own workout"
          message="Add an exercise to begin. It counts toward your history, records and load."
        />
      )}
      {liftSheet && (
        <LiftSheet
          {...liftSheet}
          onOpen={(name) => setLiftSheet(name && { ...liftSheet, name })}
          onFinish={finish}
        />
      )}
      {sheet === 'add' && <AddLiftSheet onClose={close} />}
      {sheet === 'finish' && <FinishDialog onClose={close} />}
      {sheet === 'abandon' && <AbandonSheet onClose={close} />}
    </Screen>
  );
}
