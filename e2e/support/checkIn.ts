import { NORMAL_CHECK_IN } from '@plimsoll/training';
import { fireEvent, screen } from '@testing-library/react-native';

import { settle } from './screens';

const SLIDERS = { energy: 'Energy', soreness: 'Soreness', stress: 'Stress', pain: 'Pain' };

/** Moves a fresh check-in's sliders, a step at a time as a screen reader does. */
export async function slideTo(answers) {
  for (const [name, value] of Object.entries(answers)) {
    const steps = value - NORMAL_CHECK_IN[name];
    const nativeEvent = { actionName: steps > 0 ? 'increment' : 'decrement' };
    for (let step = 0; step < Math.abs(steps); step += 1) {
      const slider = await screen.findByLabelText(SLIDERS[name]);
      await settle(() => fireEvent(slider, 'accessibilityAction', { nativeEvent }));
    }
  }
}
