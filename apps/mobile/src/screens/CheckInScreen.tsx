import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { CheckInFields } from '../features/checkIn/CheckInFields';
import { LiveReadiness } from '../features/checkIn/LiveReadiness';
import { useCheckInForm } from '../features/checkIn/useCheckInForm';
import { useSaveCheckIn } from '../features/checkIn/useSaveCheckIn';
import type { ScreenProps } from '../navigation/types';
import { Button, Screen, ScreenHeader } from '../ui';

export function CheckInScreen({ navigation }: ScreenProps<'CheckIn'>) {
  const form = useCheckInForm();
  const save = useSaveCheckIn(() => navigation.goBack());
  const scroll = useRef<ScrollView>(null);
  const submit = form.handleSubmit(
    (answers) => save.mutate(answers),
    // The only error is under the pain chips, which a small phone has out of sight.
    () => scroll.current?.scrollToEnd(),
  );

  return (
    <Screen
      scrollRef={scroll}
      header={<ScreenHeader title="How do you feel?" onClose={() => navigation.goBack()} />}
      footer={
        <>
          <LiveReadiness answers={form.watch()} />
          <Button label="Save check-in" loading={save.isPending} onPress={() => void submit()} />
        </>
      }
    >
      <CheckInFields control={form.control} />
    </Screen>
  );
}
