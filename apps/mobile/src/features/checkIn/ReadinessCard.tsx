import { NORMAL_CHECK_IN, readinessOn, stressNames, type Readiness } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { useToday } from '../../context/useClock';
import { useTrainee } from '../../context/useRecords';
import { Button, Card, Mark, Notice, Row, Stack, Text, useLargeText } from '../../ui';
import { ReadinessGauge } from './ReadinessGauge';
import { painToAskAbout } from './recentPain';
import { RecoveryContext } from './RecoveryContext';
import { useSaveCheckIn } from './useSaveCheckIn';

/** Today's readiness, and the prompt to check in until that is done. */
export function ReadinessCard() {
  const trainee = useTrainee();
  const today = useToday();
  const navigation = useNavigation();
  const save = useSaveCheckIn();
  const readiness = readinessOn(trainee, today);
  const checkedIn = readiness?.checkInScore !== undefined;
  const hurt = stressNames(painToAskAbout(trainee, today));
  const openCheckIn = () => navigation.navigate('CheckIn');
  const largeText = useLargeText();
  const checkInAgain = checkedIn && (
    <Button label="Check in" variant="secondary" compact onPress={openCheckIn} />
  );

  return (
    <Card padding="md">
      <Row gap="md">
        {readiness ? <Score readiness={readiness} /> : <Prompt />}
        {!largeText && checkInAgain}
      </Row>
      {largeText && checkInAgain}
      {readiness?.ringScore !== undefined && (
        <Text variant="caption" tone="muted" align="center">
          {checkedIn
            ? `The average of your check-in (${readiness.checkInScore}) and your ring (${readiness.ringScore})`
            : 'From your ring alone. Check in to add how you feel.'}
        </Text>
      )}
      <RecoveryContext samples={trainee.recovery.filter(({ date }) => date === today)} />
      {hurt !== '' && (
        <Notice
          kind="warning"
          icon="bandage"
          message={
            checkedIn
              ? `Your ${hurt} hurt today. Your next check-in will ask about it.`
              : `Your ${hurt} hurt in training. Check in if the pain is still there.`
          }
        />
      )}
      {!checkedIn && (
        <Row align="stretch">
          <Button
            label="I feel normal"
            variant="secondary"
            compact
            grow
            loading={save.isPending}
            onPress={() => save.mutate(NORMAL_CHECK_IN)}
          />
          <Button
            label="Check in"
            variant="secondary"
            tone="accent"
            compact
            grow
            onPress={openCheckIn}
          />
        </Row>
      )}
    </Card>
  );
}

function Score({ readiness: { score, level } }: { readiness: Readiness }) {
  return (
    <Row accessible aria-label={`Readiness ${score}, ${level}`} grow>
      <ReadinessGauge score={score} />
      <Stack gap="none" grow>
        <Text variant="label" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
          Readiness
        </Text>
        <Text variant="big" numberOfLines={1} adjustsFontSizeToFit>
          {score}
        </Text>
        <Text variant="caption" tone="muted">
          {level}
        </Text>
      </Stack>
    </Row>
  );
}

function Prompt() {
  return (
    <>
      <Mark size={56} level={0} />
      <Stack gap="none" grow>
        <Text variant="h3">How do you feel today?</Text>
        <Text variant="caption" tone="muted">
          Your training adapts to the answer.
        </Text>
      </Stack>
    </>
  );
}
