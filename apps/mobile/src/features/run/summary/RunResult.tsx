import { formatMinutes, formatPace, type RunSession } from '@plimsoll/training';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../../context/useRecords';
import { spacing } from '../../../theme/tokens';
import { Button, Card, Divider, Notice, Stack, Text } from '../../../ui';
import { LostTime } from './LostTime';
import { RouteCanvas } from './RouteCanvas';
import { RunSizeInputs } from './RunSizeInputs';
import { RunStats } from './RunStats';
import type { RunSizeForm } from './useRunSize';

interface RunResultProps {
  session: RunSession;
  size: RunSizeForm;
}

/** What GPS measured, with a way to correct it. Where the signal had gaps, that starts open. */
export function MeasuredResult({ session, size }: RunResultProps) {
  const { gapSec } = session.run;
  const [correcting, setCorrecting] = useState(gapSec !== undefined || !session.run.measured);

  function restore(durationSec: number) {
    size.enterTime(durationSec);
    setCorrecting(true);
  }

  return (
    <Card>
      <RouteCanvas session={session} />
      <RunStats session={session} />
      <Divider />
      <LostTime session={session} onRestore={restore} />
      {gapSec !== undefined && (
        <Notice
          kind="warning"
          message={`GPS was missing for ${formatMinutes(gapSec)}, so the distance may be short.`}
        />
      )}
      {correcting ? (
        <Stack gap="sm">
          <RunSizeInputs control={size.control} onEndEditing={size.saveIfSound} />
          <Text variant="caption" tone="muted">
            A corrected run keeps its route, but not its splits.
          </Text>
        </Stack>
      ) : (
        <Button
          label="Correct distance or time"
          icon="create-outline"
          variant="ghost"
          tone="run"
          compact
          onPress={() => setCorrecting(true)}
          style={styles.flush}
        />
      )}
    </Card>
  );
}

/** Asks for the distance of a run that nothing measured. */
export function TypedResult({ session, size }: RunResultProps) {
  const unit = useSettings().distanceUnit;
  const source =
    session.run.mode === 'treadmill'
      ? 'Copy it from the treadmill.'
      : 'Without GPS, a good guess will do.';
  const { distanceKm = 0, durationSec = 0 } = size.typed ?? {};
  const pace = `That is a pace of ${formatPace(durationSec / distanceKm, unit)} /${unit}.`;
  return (
    <Card tone="run">
      <Stack gap="xxs">
        <Text role="heading" variant="h2">
          How far did you go?
        </Text>
        <Text tone="muted">{distanceKm > 0 ? pace : source}</Text>
      </Stack>
      <LostTime session={session} onRestore={size.enterTime} />
      <RunSizeInputs control={size.control} onEndEditing={size.saveIfSound} />
    </Card>
  );
}

const styles = StyleSheet.create({
  flush: { marginTop: -spacing.md, marginBottom: -spacing.lg },
});
