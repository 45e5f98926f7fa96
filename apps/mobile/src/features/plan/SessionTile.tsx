import type { Session } from '@plimsoll/training';

import { IconTile } from '../../ui';
import { SESSION_ICONS } from './planWords';

export function SessionTile({ type }: Pick<Session, 'type'>) {
  return <IconTile icon={SESSION_ICONS[type]} tone={type} />;
}
