import { useEffect } from 'react';

import { DiscardEditsDialog } from '../features/forms/DiscardEditsDialog';
import { NewWeekPreview } from '../features/onboarding/editing/NewWeekPreview';
import { ProfileSections } from '../features/onboarding/editing/ProfileSections';
import { RegenerateButton } from '../features/onboarding/editing/RegenerateButton';
import { useProfileEdit } from '../features/onboarding/editing/useProfileEdit';
import type { ScreenProps } from '../navigation/types';
import { Button, Screen, ScreenHeader } from '../ui';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { form, regenerates, hasEdits, isSaving, isSaved, save } = useProfileEdit();

  // In an effect, so that the dialog has stopped guarding the way out.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      header={<ScreenHeader title="Training profile" onBack={navigation.goBack} />}
      footer={
        regenerates ? (
          <RegenerateButton form={form} loading={isSaving} onConfirm={save} />
        ) : (
          <Button label="Save changes" loading={isSaving} onPress={save} />
        )
      }
    >
      <ProfileSections form={form} />
      {regenerates && <NewWeekPreview form={form} />}
      <DiscardEditsDialog hasEdits={hasEdits} />
    </Screen>
  );
}
