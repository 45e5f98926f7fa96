import { pauseOn } from '@plimsoll/training';

import type { Answers } from './answer';

export const MEDICAL: Answers = {
  diagnosis:
    'I can’t diagnose anything or read test results. Please ask a doctor or a physiotherapist, who can examine you.\n\nUntil then, avoid whatever brings it on. If something hurts, mark it in your check-in and I’ll plan around that area.',
  medication:
    'I can’t advise on medicines or drugs, their doses, or how they mix with training. Please ask your doctor or a pharmacist, and don’t start, stop or change anything before you have.',
  rehab:
    'I can’t plan rehab or treatment, or say when an injury is ready for training. Please ask your physiotherapist, doctor or surgeon, and put their advice before mine.\n\nOnce you are cleared, add the area as a limitation in Profile and your program will avoid loading it.',
  pregnancy:
    'I can’t advise on training during or after pregnancy, and this program isn’t designed for it. Please ask your midwife, obstetrician or doctor what is right for you. A pelvic health physiotherapist can help too.',
  condition:
    'I can’t tell you what is safe with a medical condition, or how to manage one. Please ask your doctor or specialist. It may help to show them your program, and to ask what effort or movements to avoid.',
  illness: ({ trainee, today }) => ({
    text: 'I can’t judge an illness, so ask a doctor or pharmacist, above all if it is severe or lingers. Don’t train with a fever, an upset stomach, body aches or symptoms in your chest.\n\nYou can pause the program: nothing counts as missed, and your first session back is easier.',
    actions: pauseOn(trainee.schedule, today)
      ? []
      : [{ type: 'pause', cause: 'illness', label: 'Pause while I’m ill' }],
  }),
};
