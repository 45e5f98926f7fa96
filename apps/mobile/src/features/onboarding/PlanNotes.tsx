import { Notice } from '../../ui';

/** What the plan had to give up for this trainee, and why. */
export function PlanNotes({ notes }: { notes: readonly string[] }) {
  return notes.length > 0 && <Notice title="About your plan" message={notes.join('\n\n')} />;
}
