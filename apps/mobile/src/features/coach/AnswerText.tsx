import type { CoachFact } from '@plimsoll/training';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { Divider, Row, Stack, surfaces, Text } from '../../ui';

/** What the eye should land on: the call to seek care, and each load, distance, time and pace. */
const KEY_PHRASE =
  /([Ss]eek medical care(?: now)?|\b\d[\d,.:–]*(?:%| (?:kg|lb|km|mi|h|min|\/km|\/mi)\b))/;
/** A longer value is a sentence, and is not set as a figure. */
const LONGEST_FIGURE = 30;

function Paragraph({ text }: { text: string }) {
  return (
    <Text>
      {text.split(KEY_PHRASE).map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Text key={index} weight="semibold">
            {piece}
          </Text>
        ),
      )}
    </Text>
  );
}

function Facts({ facts }: { facts: readonly CoachFact[] }) {
  const areSentences = facts.some(({ value }) => value.length > LONGEST_FIGURE);
  return (
    <Stack gap="sm" style={[surfaces.sunken, styles.table]}>
      {facts.map(({ label, value }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row wrap gap="xxs" justify="space-between">
            <Text variant="caption" tone="muted" style={styles.label}>
              {label}
            </Text>
            <Text variant="caption" weight={areSentences ? 'regular' : 'semibold'}>
              {value}
            </Text>
          </Row>
        </Fragment>
      ))}
    </Stack>
  );
}

export function AnswerText({ text, facts }: { text: string; facts: readonly CoachFact[] }) {
  const [opening = '', ...rest] = text.split('\n\n');
  return (
    <Stack gap="sm">
      <Paragraph text={opening} />
      {facts.length > 0 && <Facts facts={facts} />}
      {rest.map((paragraph) => (
        <Paragraph key={paragraph} text={paragraph} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.md },
  label: { paddingRight: spacing.xs },
});
