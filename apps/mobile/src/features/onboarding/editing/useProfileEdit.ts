import { dayOf } from '@plimsoll/training';
import { useState } from 'react';

import { useServices } from '../../../context/AppContext';
import { useTrainee } from '../../../context/useRecords';
import { useSave } from '../../../context/useSave';
import { useSnackbar } from '../../../ui';
import { keepsProgram, regeneratedEntries, sameProgramEntries } from '../profileEntries';
import { fieldsOf } from '../profileFields';
import { useProfileForm } from '../useProfileForm';

export function useProfileEdit() {
  const { clock, newId } = useServices();
  const trainee = useTrainee();
  const snackbar = useSnackbar();
  const form = useProfileForm(fieldsOf(trainee));
  const [id] = useState(newId);
  const { isDirty, dirtyFields } = form.formState;
  const regenerates = !keepsProgram(Object.keys(dirtyFields));

  const save = useSave(() =>
    snackbar.show({ message: regenerates ? 'Your new program is ready.' : 'Profile saved.' }),
  );

  return {
    form,
    regenerates,
    hasEdits: isDirty && !save.isSuccess,
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    save: form.handleSubmit((fields) =>
      save.mutate(
        regenerates
          ? regeneratedEntries(trainee, fields, { id, today: dayOf(clock.now()) })
          : sameProgramEntries(trainee, fields),
      ),
    ),
  };
}
