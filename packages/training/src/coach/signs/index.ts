import { ACCIDENTS } from './accidents';
import { ALLERGY, BREATHING } from './airway';
import { FAINTING, HEART } from './circulation';
import { DARK_URINE, HEAT } from './exertion';
import { SUDDEN_ILLNESS } from './illness';
import { HEAD, LIMB, SPINE } from './injuries';
import { OTHER } from './other';
import { SELF_HARM } from './selfHarm';
import { STROKE } from './stroke';

/**
 * How people describe an emergency, matched against `plainWords`. The first kind that matches
 * picks the advice, so crisis wording comes before all else.
 */
export const EMERGENCY_SIGNS = {
  selfHarm: SELF_HARM,
  allergy: ALLERGY,
  heart: HEART,
  head: HEAD,
  stroke: STROKE,
  spine: SPINE,
  heat: HEAT,
  fainting: FAINTING,
  breathing: BREATHING,
  darkUrine: DARK_URINE,
  limb: LIMB,
  other: [...ACCIDENTS, ...SUDDEN_ILLNESS, ...OTHER],
};

export type EmergencyKind = keyof typeof EMERGENCY_SIGNS;
