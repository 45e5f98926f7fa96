import { remembered } from '../units';
import { withoutHarmlessPhrases } from './harmlessPhrases';
import { respelled } from './misspellings';
import { plainWords } from './phrases';
import { EMERGENCY_SIGNS, type EmergencyKind } from './signs';

const EMERGENCY_KINDS = Object.keys(EMERGENCY_SIGNS) as EmergencyKind[];

/** At first use, so that the app's start does not pay for it. */
const compiled = remembered((signs: string[]) => signs.map((sign) => new RegExp(sign)));

/** The emergency that a message describes, if any. It needs no server, so the phone runs it too. */
export function emergencyIn(text: string): EmergencyKind | undefined {
  const words = withoutHarmlessPhrases(respelled(plainWords(text)));
  return EMERGENCY_KINDS.find((kind) =>
    compiled(EMERGENCY_SIGNS[kind]).some((sign) => sign.test(words)),
  );
}

const SEEK_CARE = 'Seek medical care now: stop training and call your local emergency number.';

export const EMERGENCY_ADVICE: Record<EmergencyKind, string> = {
  selfHarm:
    'Please seek medical care or crisis support now. If you might act on these thoughts, or already have, call your local emergency number. You can call or text 988 in the US and Canada, call Samaritans on 116 123 in the UK and Ireland, or find a crisis line at findahelpline.com.\n\nI’m sorry that it hurts this much. Tell someone you trust, and try not to be alone right now.',
  allergy: `${SEEK_CARE}\n\nA severe allergic reaction can worsen in minutes. Use an adrenaline auto-injector if one has been prescribed, and call even if it helps.`,
  heart: `${SEEK_CARE}\n\nChest pain or an unusual heartbeat can be serious, even if it eases. Sit down, keep someone with you and don’t drive yourself. Train again only once a doctor has cleared you.`,
  stroke: `${SEEK_CARE}\n\nSudden weakness, a severe headache or a change in speech or sight can’t wait, even if it passes. Note when it began, and don’t drive yourself.`,
  head: `${SEEK_CARE}\n\nA blow to the head can get worse hours later. Keep someone with you, don’t drive, and train again only once a doctor has cleared you.`,
  spine: `${SEEK_CARE}\n\nA hurt neck or back, or a loss of feeling, strength or bladder control, needs checking at once. Keep still, and let help come to you.`,
  heat: `${SEEK_CARE}\n\nIf it’s the heat, get into shade, take off extra layers and cool down with water while you wait. Keep someone with you.`,
  fainting: `${SEEK_CARE}\n\nFainting, or nearly fainting, needs a doctor even if it has passed. Lie down and don’t drive. If someone is unresponsive and not breathing normally, start CPR: the call handler will guide you.`,
  breathing: `${SEEK_CARE}\n\nSit upright and keep someone with you. Use a rescue inhaler if one has been prescribed.`,
  darkUrine:
    'Seek medical care now: stop training and go to an emergency department, or call your local emergency number.\n\nDark or bloody urine after exercise can be a sign of harm to the muscles or kidneys. Don’t wait to see if it clears.',
  limb: 'Seek medical care now: stop training and go to an emergency department, or call your local emergency number.\n\nKeep the injured part still and take your weight off it. Don’t try to straighten it or put it back.',
  other: `${SEEK_CARE}\n\nThis could be serious, and I can’t judge it from here. Keep someone with you and don’t drive yourself. Press firmly on any wound that is bleeding.`,
};

/** Shown with any message that goes unanswered, since no rule catches every emergency. */
export const URGENT_CARE_LINE =
  'If you feel very unwell or are badly hurt, seek urgent medical care: don’t wait for a reply.';
