import { MAX_NOTES, MAX_TITLE, type Session } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';

import { Button, FormInput, Screen, ScreenHeader } from '../../../ui';
import { DiscardEditsDialog } from '../../forms/DiscardEditsDialog';
import { DoubtDialog } from '../../run/summary/DoubtDialog';
import { TypoDialog } from '../../workout/sets/TypoDialog';
import { SESSION_NOUNS } from '../sessionWords';
import { RunInputs } from './RunInputs';
import { StartInputs } from './StartInputs';
import { useSessionForm } from './useSessionForm';
import { WorkoutInputs } from './WorkoutInputs';

/** Edits a saved session, or fills in one that `isNew`. */
export function SessionEditor({ session, isNew = false }: { session: Session; isNew?: boolean }) {
  const navigation = useNavigation();
  const { form, submit, isSaving, hasEdits, doubt } = useSessionForm(session, isNew);
  const noun = SESSION_NOUNS[session.type];
  return (
    <Screen
      header={
        <ScreenHeader title={isNew ? `Log a ${noun}` : `Edit ${noun}`} onBack={navigation.goBack} />
      }
      footer={
        <Button
          label={isNew ? `Save ${noun}` : 'Save changes'}
          tone={session.type}
          loading={isSaving}
          onPress={submit}
        />
      }
    >
      <FormProvider {...form}>
        <FormInput
          control={form.control}
          name="title"
          label="Title"
          maxLength={MAX_TITLE}
          returnKeyType="done"
        />
        <StartInputs />
        {session.type === 'run' ? (
          <RunInputs
            hasTarget={session.run.target !== undefined}
            wasMeasured={session.run.measured !== undefined}
          />
        ) : (
          <WorkoutInputs />
        )}
        <FormInput
          control={form.control}
          name="notes"
          label="Notes"
          multiline
          maxLength={MAX_NOTES}
        />
      </FormProvider>
      <DoubtDialog size={doubt} />
      {doubt.typo && (
        <TypoDialog {...doubt.typo} onConfirm={doubt.saveAndLeave} onCancel={doubt.retype} />
      )}
      <DiscardEditsDialog hasEdits={hasEdits} />
    </Screen>
  );
}
