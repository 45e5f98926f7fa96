import type { ComponentType } from 'react';

import type { ProfileFields } from '../profileFields';
import type { StepProps } from '../useProfileForm';
import { EquipmentStep } from './EquipmentStep';
import { ExperienceStep } from './ExperienceStep';
import { GoalStep } from './GoalStep';
import { LimitationsStep } from './LimitationsStep';
import { LocationStep } from './LocationStep';
import { ScheduleStep } from './ScheduleStep';

interface Step {
  question: string;
  help: string;
  /** These must be valid before the trainee moves on. */
  fields: (keyof ProfileFields)[];
  Fields: ComponentType<StepProps>;
}

export const STEPS: readonly [Step, ...Step[]] = [
  {
    question: 'What’s your goal?',
    help: 'You can change any answer later.',
    fields: ['goal'],
    Fields: GoalStep,
  },
  {
    question: 'What’s your level?',
    help: 'Your first week builds on what you do now.',
    fields: ['experience', 'runsNow', 'weeklyDistance', 'recent5k'],
    Fields: ExperienceStep,
  },
  {
    question: 'Where do you train?',
    help: 'Pick the place that you use most.',
    fields: ['location'],
    Fields: LocationStep,
  },
  {
    question: 'What can you use?',
    help: 'Your plan asks only for what is ticked.',
    fields: ['equipment'],
    Fields: EquipmentStep,
  },
  {
    question: 'When can you train?',
    help: 'Pick 2 to 6 days. You can swap them later.',
    fields: ['weekdays', 'sessionMinutes', 'longRunMinutes'],
    Fields: ScheduleStep,
  },
  {
    question: 'Any trouble spots?',
    help: 'We leave out lifts that stress the areas you pick. This is not medical advice: ask a clinician about pain that lasts.',
    fields: ['limitations', 'limitationNote'],
    Fields: LimitationsStep,
  },
];
