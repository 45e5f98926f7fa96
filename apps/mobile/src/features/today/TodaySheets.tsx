import type { CalendarEntry } from '@plimsoll/training';

import { MoveSheet } from '../plan/MoveSheet';
import { PauseSheet } from '../plan/PauseSheet';
import { AdjustSheet } from './AdjustSheet';
import { EquipmentSheet } from './EquipmentSheet';

export type TodaySheet = 'adjust' | 'equipment' | 'move' | 'pause';

interface TodaySheetsProps {
  sheet: TodaySheet;
  next: CalendarEntry;
  onChange: (sheet: TodaySheet | null) => void;
}

export function TodaySheets({ sheet, next, onChange }: TodaySheetsProps) {
  const close = () => onChange(null);
  switch (sheet) {
    case 'adjust':
      return (
        <AdjustSheet
          next={next}
          onEquipment={() => onChange('equipment')}
          onPause={() => onChange('pause')}
          onClose={close}
        />
      );
    case 'equipment':
      return <EquipmentSheet onClose={close} />;
    case 'move':
      return <MoveSheet entry={next} onClose={close} />;
    case 'pause':
      return <PauseSheet onClose={close} />;
  }
}
