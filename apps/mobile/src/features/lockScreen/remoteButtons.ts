import type { ButtonKind, RemoteButton } from '../../services';
import type { ActiveSession } from '../session/activeSession';
import type { SessionAction, SessionCommand } from '../session/commands';

const MORE_REST_SEC = 30;

const BUTTONS: Record<ButtonKind, { label: string; action: SessionAction }> = {
  logSet: { label: 'Log set', action: { type: 'logSet' } },
  addRest: { label: `+${MORE_REST_SEC} s`, action: { type: 'addRest', seconds: MORE_REST_SEC } },
  skipRest: { label: 'Skip rest', action: { type: 'skipRest' } },
  pause: { label: 'Pause', action: { type: 'pause' } },
  resume: { label: 'Resume', action: { type: 'resume' } },
  finish: { label: 'Finish', action: { type: 'finish' } },
};

const isButtonKind = (kind: string): kind is ButtonKind => Object.hasOwn(BUTTONS, kind);

/** Each names the session and its turn, so it works once, and only on what it was shown with. */
export function buttonsFor({ id, turn }: ActiveSession, kinds: ButtonKind[]): RemoteButton[] {
  return kinds.map((kind) => ({
    kind,
    label: BUTTONS[kind].label,
    command: `${id}:${turn}:${kind}`,
  }));
}

/** Null for anything but one of these buttons, such as a tap on the alert itself. */
export function readCommand(command: string): SessionCommand | null {
  const [sessionId = '', turn, kind = ''] = command.split(':');
  if (!isButtonKind(kind)) return null;
  return { sessionId, turn: Number(turn), action: BUTTONS[kind].action };
}
