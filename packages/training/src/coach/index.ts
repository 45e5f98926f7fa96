export { EMERGENCY_ADVICE, emergencyIn, URGENT_CARE_LINE } from './emergency';
export { withoutHarmlessPhrases } from './harmlessPhrases';
export * from './messages';
export { anyOf, plainWords } from './phrases';
export { suggestedQuestions } from './suggestions';
