import { stressNames } from '../catalog';
import type { CheckIn } from '../model/checkIn';
import type { Exercise } from '../model/exercise';

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** An exercise's name for the middle of a sentence: `back squat`, but `Romanian deadlift`. */
export function liftName({ name }: Pick<Exercise, 'name'>): string {
  return name.replace(/^(?!Romanian|Bulgarian)[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

/** `Bench press +2.5 kg` */
export function liftChange({ name }: Pick<Exercise, 'name'>, change: string): string {
  return `${name} ${change}`;
}

/** `knee pain 4/5` */
export function painText({ pain, painAreas }: Pick<CheckIn, 'pain' | 'painAreas'>): string {
  return `${stressNames(painAreas)} pain ${pain}/5`;
}
