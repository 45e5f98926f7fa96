import {
  EQUIPMENT,
  EQUIPMENT_LABELS,
  EXPERIENCE_LABELS,
  GOAL_LABELS,
  LOCATION_LABELS,
  STRESS_LABELS,
  type Goal,
} from '@plimsoll/training';
import type { ComponentType } from 'react';

import type { IconName } from '../../../ui';
import { includesRunning, type ProfileFields } from '../profileFields';
import { EquipmentField } from '../steps/EquipmentStep';
import { LevelField } from '../steps/ExperienceStep';
import { GoalStep } from '../steps/GoalStep';
import { LimitationsStep } from '../steps/LimitationsStep';
import { LocationStep } from '../steps/LocationStep';
import { RunningFields } from '../steps/RunningFields';
import { ScheduleStep } from '../steps/ScheduleStep';
import type { StepProps } from '../useProfileForm';
import { shortWeekdayName } from '../weekdays';

/** A part of onboarding, as it is edited later. */
export interface Section {
  name: string;
  icon: IconName;
  fields: (keyof ProfileFields)[];
  Fields: ComponentType<StepProps>;
  summary: (fields: ProfileFields) => string;
  /** For fields whose height changes with each tap, which would move a shorter sheet. */
  fullHeight?: boolean;
}

function runningSummary({ runsNow, weeklyDistance, distanceUnit, recent5k }: ProfileFields) {
  if (runsNow !== 'yes') return 'Not running yet';
  const weekly = `${weeklyDistance} ${distanceUnit} a week`;
  return recent5k ? `${weekly} · 5 km in ${recent5k}` : weekly;
}

function equipmentSummary({ equipment }: ProfileFields) {
  if (equipment.length === EQUIPMENT.length) return 'Everything';
  return equipment.map((item) => EQUIPMENT_LABELS[item]).join(', ') || 'None';
}

const SECTIONS: Section[] = [
  {
    name: 'Goal',
    icon: 'flag-outline',
    fields: ['goal'],
    Fields: GoalStep,
    summary: ({ goal }) => GOAL_LABELS[goal],
  },
  {
    name: 'Experience',
    icon: 'ribbon-outline',
    fields: ['experience'],
    Fields: LevelField,
    summary: ({ experience }) => EXPERIENCE_LABELS[experience],
  },
  {
    name: 'Your running',
    icon: 'runner',
    fields: ['weeklyDistance', 'recent5k'],
    Fields: RunningFields,
    summary: runningSummary,
  },
  {
    name: 'Location',
    icon: 'location-outline',
    fields: ['location'],
    Fields: LocationStep,
    summary: ({ location }) => LOCATION_LABELS[location],
  },
  {
    name: 'Equipment',
    icon: 'barbell-outline',
    fields: ['equipment'],
    Fields: EquipmentField,
    summary: equipmentSummary,
  },
  {
    name: 'Schedule',
    icon: 'calendar-outline',
    fields: ['weekdays'],
    Fields: ScheduleStep,
    fullHeight: true,
    summary: ({ weekdays, sessionMinutes }) =>
      `${weekdays.map(shortWeekdayName).join(', ')} · ${sessionMinutes} min`,
  },
  {
    name: 'Limitations',
    icon: 'bandage-outline',
    fields: ['limitationNote'],
    Fields: LimitationsStep,
    summary: ({ limitations }) =>
      limitations.map((area) => STRESS_LABELS[area]).join(', ') || 'None',
  },
];

export function sectionsFor(goal: Goal): Section[] {
  return SECTIONS.filter(({ Fields }) => Fields !== RunningFields || includesRunning(goal));
}
