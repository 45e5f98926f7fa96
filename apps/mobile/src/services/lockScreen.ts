export type ButtonKind = 'logSet' | 'addRest' | 'skipRest' | 'pause' | 'resume' | 'finish';

/** A button outside the app: on the lock screen, on an alert or on the wrist. */
export interface RemoteButton {
  kind: ButtonKind;
  label: string;
  /** What a press hands back. */
  command: string;
}

/** Call it once, as the app starts. Android keeps the app awake until `receive` settles. */
export type OnPress = (receive: (command: string) => Promise<void>) => void;

/** The session under way, as the lock screen and the wrist show it. It is plain JSON. */
export interface Glance {
  type: 'strength' | 'run';
  sessionTitle: string;
  /** The exercise or the step. */
  title: string;
  /** `Set 2 of 3 · 80 kg × 5`, or `2.44 km · 4:40 /km` */
  detail: string;
  /** `zeroAt` is when it would have read 0:00, had there been no pauses. */
  clock: { zeroAt: number; reading: string; paused: boolean };
  /** A rest, or a set or step that goes by time. */
  countdown?: { from: number; until: number; isSet?: true };
  /** What is left of the step. */
  toGo?: string;
  /** Distance and pace, where GPS measures them. */
  figures?: { value: string; label: string }[];
  /** A block for each step. The widths add up to 1, and the hardest effort has a height of 1. */
  steps?: { widths: number[]; heights: number[]; index: number };
  /** The most useful first. Each place shows as many as it has room for. */
  buttons: RemoteButton[];
}

/** A live activity on an iPhone, and a notification on Android. */
export interface LiveActivity {
  /** Starts it, or updates the one that is showing. Where it is not allowed, nothing happens. */
  show(glance: Glance): Promise<void>;
  end(): Promise<void>;
  onPress: OnPress;
}

export interface LocalReminder {
  /** One with buttons may hold no `:` or `-`, since it also names their category. */
  id: string;
  channel: 'rest' | 'run' | 'reminders';
  at: number | 'now';
  title: string;
  body: string;
  buttons?: RemoteButton[];
}

export type PushPermission = 'granted' | 'unasked' | 'denied';

/** Alerts that the phone itself times and shows. No server takes part. */
export interface Push {
  checkPermission(): Promise<PushPermission>;
  /** Shows the system's prompt, where the system still will. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Makes the app's kinds of alert known to the system. Call it at each launch. */
  register(): Promise<void>;
  schedule(reminder: LocalReminder): Promise<void>;
  /** Whether it is still to come or already showing. */
  cancel(id: string): Promise<void>;
  /** The ids of all that are still to come or showing. They outlive the app. */
  list(): Promise<string[]>;
  onPress: OnPress;
  /** Only on phones that delay alerts until the trainee allows exact alarms. */
  openExactAlarmSettings?(): void;
}
