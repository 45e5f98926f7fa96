import { timedStep, type StepEffort } from '@plimsoll/training';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../theme/tokens';
import { Row } from '../../ui';
import type { RunGuide } from './activeRun';

const HEIGHTS: Record<StepEffort, number> = { walk: 12, gentle: 16, easy: 28, fast: 40 };

interface StepProfileProps {
  guide: RunGuide;
  /** Before the run, there is none. */
  currentIndex?: number;
  /** Drawn inside the current step's block. */
  children?: ReactNode;
}

/** A block for each step, as wide as it is long and as tall as it is hard. */
export function StepProfile({ guide, currentIndex, children }: StepProfileProps) {
  return (
    <Row aria-hidden gap="xxs" align="flex-end">
      {guide.steps.map((step, index) => {
        const size = {
          flex: timedStep(step, guide.easySecPerKm).amount,
          height: HEIGHTS[step.effort],
        };
        const isWork = step.effort === 'easy' || step.effort === 'fast';
        const isLit = currentIndex === undefined ? isWork : index < currentIndex;
        return (
          <View key={index} style={[styles.block, isLit && styles.lit, size]}>
            {index === currentIndex && children}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  block: {
    minWidth: spacing.xxs,
    borderRadius: spacing.xs,
    overflow: 'hidden',
    backgroundColor: tones.run.dim,
  },
  lit: { backgroundColor: tones.run.solid },
});
