import { zodResolver } from '@hookform/resolvers/zod';
import type { Session } from '@plimsoll/training';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAccount, useServices } from '../../../context/AppContext';
import { useAction } from '../../../context/useAction';
import { useTrainee } from '../../../context/useRecords';
import { useSnackbar } from '../../../ui';
import { replaceSession } from '../sessionChanges';
import { doubtedSet, doubtedSize } from './doubts';
import { sessionFieldsOf, sessionFieldsSchema } from './sessionFields';

/** The editor's form. Saving it opens the session's detail. */
export function useSessionForm(session: Session, isNew: boolean) {
  const navigation = useNavigation();
  const snackbar = useSnackbar();
  const { records } = useAccount();
  const { clock, newId } = useServices();
  // The fields keep the units that they opened in.
  const [trainee] = useState(useTrainee());
  const [defaultValues] = useState(() => sessionFieldsOf(session, trainee, isNew));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(sessionFieldsSchema(session, trainee, clock)),
  });
  const [spareId] = useState(newId);
  const [unconfirmed, setUnconfirmed] = useState<Session | null>(null);

  const save = useAction(async (edited: Session) => {
    // A record's day is fixed, so a new day takes a new id: the same on a second try.
    const id = isNew || edited.day === session.day ? session.id : `${spareId}.${edited.day}`;
    await replaceSession(records, session, { ...edited, id });
    return id;
  }, snackbar.hide);

  // Leaves only after the render that lifts the question about unsaved edits.
  useEffect(() => {
    if (save.data)
      navigation.dispatch(StackActions.popTo('SessionDetail', { sessionId: save.data }));
  }, [save.data, navigation]);

  // What the snackbar says of this form makes no sense on the next screen.
  useEffect(() => snackbar.hide, [snackbar]);
  // Its "Try again" would save the form as it was, so more typing takes it away.
  useEffect(() => form.watch(snackbar.hide).unsubscribe, [form, snackbar]);

  const isDoubtful = (edited: Session) =>
    doubtedSize(edited, session) !== null || doubtedSet(edited, session, trainee) !== null;
  const submit = form.handleSubmit(
    (edited) => (isDoubtful(edited) ? setUnconfirmed(edited) : save.mutate(edited)),
    () => snackbar.show({ message: 'Not saved yet. Check the marked fields.' }),
  );

  return {
    form,
    submit: () => void submit(),
    isSaving: save.isPending || save.isSuccess,
    hasEdits: form.formState.isDirty && !save.isSuccess,
    doubt: {
      doubted: unconfirmed && doubtedSize(unconfirmed, session),
      typo: unconfirmed && doubtedSet(unconfirmed, session, trainee),
      retype: () => setUnconfirmed(null),
      saveAndLeave() {
        if (unconfirmed) save.mutate(unconfirmed);
        setUnconfirmed(null);
      },
    },
  };
}
