import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../../theme/tokens';
import { Row } from '../../../ui';
import type { RunGuide } from '../activeRun';
import { blockOf } from './stepBlocks';

const FULL_HEIGHT = 40;

interface StepProfileProps {
  guide: RunGuide;
  /** Before the run, there is none. */
  currentIndex?: number;
  /** Drawn inside the current step's block. */
  children?: ReactNode;
}

/** A block for each step. */
export function StepProfile({ guide, currentIndex, children }: StepProfileProps) {
  return (
    <Row aria-hidden gap="xxs" align="flex-end">
      {guide.steps.map((step, index) => {
        const { seconds, height } = blockOf(step, guide);
        const size = { flex: seconds, height: height * FULL_HEIGHT };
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
