import { bodiesOf } from '@plimsoll/training';
import { useDeferredValue, useMemo } from 'react';

import { useToday } from '../../../context/useClock';
import { useTrainee } from '../../../context/useRecords';
import { Notice } from '../../../ui';
import { FirstWeek } from '../FirstWeek';
import { PlanNotes } from '../PlanNotes';
import { regeneratedEntries } from '../profileEntries';
import { useValidFields, type ProfileForm } from '../useProfileForm';

/** The first week of the program that the form's answers would make. */
export function NewWeekPreview({ form }: { form: ProfileForm }) {
  const trainee = useTrainee();
  const today = useToday();
  // Typing never waits for a program to be generated.
  const fields = useDeferredValue(useValidFields(form));
  const program = useMemo(() => {
    const entries = fields ? regeneratedEntries(trainee, fields, { id: 'preview', today }) : [];
    return bodiesOf('program', entries)[0];
  }, [trainee, fields, today]);

  if (!program) return <Notice message="Correct the marked answer to see your new week." />;
  return (
    <>
      <FirstWeek title="Your new week 1" program={program} />
      <PlanNotes notes={program.notes} />
    </>
  );
}
