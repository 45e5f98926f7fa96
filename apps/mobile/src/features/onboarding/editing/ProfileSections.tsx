import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { BottomSheet, Button, ListGroup, ListRow, Stack } from '../../../ui';
import type { ProfileForm } from '../useProfileForm';
import { sectionsFor, type Section } from './sections';

/** A row for each answer, which opens its question in a sheet. */
export function ProfileSections({ form }: { form: ProfileForm }) {
  const goal = useWatch({ control: form.control, name: 'goal' });
  return (
    <ListGroup>
      {sectionsFor(goal).map((section) => (
        <SectionRow key={section.name} form={form} section={section} />
      ))}
    </ListGroup>
  );
}

function SectionRow({ form, section }: { form: ProfileForm; section: Section }) {
  const [isOpen, setOpen] = useState(false);
  const summary = useWatch({ control: form.control, compute: section.summary });
  const { errors } = useFormState({ control: form.control });
  const error = section.fields.map((name) => errors[name]?.message).find(Boolean);

  async function closeIfValid() {
    if (await form.trigger(section.fields, { shouldFocus: true })) close();
  }

  function close() {
    setOpen(false);
    // A new goal can make another section right or wrong, so all are checked.
    void form.trigger();
  }

  const fields = (
    <Stack gap="xl">
      <section.Fields form={form} />
    </Stack>
  );
  return (
    <>
      <ListRow
        icon={section.icon}
        title={section.name}
        subtitle={error ?? summary}
        tone={error ? 'danger' : undefined}
        onPress={() => setOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={section.name}
        scroll={!section.fullHeight}
        onClose={close}
        footer={<Button label="Done" onPress={closeIfValid} />}
      >
        {section.fullHeight ? <ScrollView>{fields}</ScrollView> : fields}
      </BottomSheet>
    </>
  );
}
