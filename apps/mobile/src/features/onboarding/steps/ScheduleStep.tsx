import { describeWeek, SESSION_MINUTES } from '@plimsoll/training';
import { useController, useWatch } from 'react-hook-form';

import { ChipGroup, ChoiceTile, Field, Quantity, Row } from '../../../ui';
import { PlanNotes } from '../PlanNotes';
import { answersOf, isRunner, NO_EXTRA_TIME } from '../profileFields';
import { useValidFields, type StepProps } from '../useProfileForm';
import { WeekdayPicker } from './WeekdayPicker';
import { WeekInNumbers } from './WeekInNumbers';

const LONG_RUN_MINUTES = [60, 75, 90, 120];

function longRunOptions(sessionMinutes: number) {
  const longer = LONG_RUN_MINUTES.filter((minutes) => minutes > sessionMinutes);
  return [
    { value: NO_EXTRA_TIME, label: 'Same' },
    ...longer.map((value) => ({ value, label: String(value) })),
  ];
}

export function ScheduleStep({ form }: StepProps) {
  const { control } = form;
  const [goal, runsNow, weekdays] = useWatch({ control, name: ['goal', 'runsNow', 'weekdays'] });
  const { field: length, fieldState } = useController({ control, name: 'sessionMinutes' });
  const { field: longRun } = useController({ control, name: 'longRunMinutes' });
  const fields = useValidFields(form);
  const week = fields && describeWeek(answersOf(fields));

  const sessionMinutes = length.value ?? 0;
  const asksLongRun = sessionMinutes > 0 && isRunner({ goal, runsNow });
  const extraMinutes = asksLongRun ? Math.max(0, longRun.value - sessionMinutes) : 0;
  const minutes = weekdays.length * sessionMinutes + extraMinutes;

  return (
    <>
      <WeekInNumbers days={weekdays.length} minutes={minutes} week={week} />
      <WeekdayPicker form={form} />
      <Field label="Session length" error={fieldState.error?.message}>
        <Row role="radiogroup" aria-label="Session length">
          {SESSION_MINUTES.map((minutes) => (
            <ChoiceTile
              key={minutes}
              label={`${minutes} minutes`}
              selected={minutes === length.value}
              onPress={() => length.onChange(minutes)}
            >
              <Quantity value={minutes} unit="min" />
            </ChoiceTile>
          ))}
        </Row>
      </Field>
      {asksLongRun && (
        <ChipGroup
          label="Minutes for a long run"
          tone="run"
          options={longRunOptions(length.value)}
          value={extraMinutes > 0 ? longRun.value : NO_EXTRA_TIME}
          onChange={longRun.onChange}
        />
      )}
      {week && <PlanNotes notes={week.notes} />}
    </>
  );
}
