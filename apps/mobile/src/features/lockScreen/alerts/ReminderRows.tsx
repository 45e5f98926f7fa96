import { instantOn } from '@plimsoll/training';
import { useState } from 'react';

import { useServices } from '../../../context/AppContext';
import { useToday } from '../../../context/useClock';
import { ListGroup, ListRow, ToggleRow } from '../../../ui';
import { clockTime } from '../../progress/dayWords';

const USUAL_TIME = '07:30';

interface ReminderRowsProps {
  /** Null for no reminder. */
  time: string | null;
  onChange: (time: string | null) => void;
}

export function ReminderRows({ time, onChange }: ReminderRowsProps) {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [picking, setPicking] = useState(false);

  function pick(instant: number) {
    setPicking(false);
    onChange(clockTime(instant));
  }

  return (
    <>
      <ListGroup title="Training days">
        <ToggleRow
          icon="calendar-outline"
          title="Remind me"
          subtitle="Once on each day that your plan has a session"
          value={time !== null}
          onChange={(on) => onChange(on ? USUAL_TIME : null)}
        />
        {time !== null && (
          <ListRow icon="time-outline" title="Time" value={time} onPress={() => setPicking(true)} />
        )}
      </ListGroup>
      {picking && time !== null && (
        <DateTimePicker
          title="Reminder time"
          mode="time"
          value={instantOn(today, time)}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
