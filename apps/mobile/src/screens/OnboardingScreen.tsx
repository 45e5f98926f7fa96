import { useStoredDraft, type Draft } from '../features/onboarding/draft';
import { StepHeader } from '../features/onboarding/StepHeader';
import { useOnboarding } from '../features/onboarding/useOnboarding';
import { Button, Headline, Screen, Stack } from '../ui';

export function OnboardingScreen() {
  const draft = useStoredDraft();
  return draft ? <Steps draft={draft} /> : null;
}

function Steps({ draft }: { draft: Draft }) {
  const { form, step, stepIndex, isLast, isSaving, scrollRef, back, next } = useOnboarding(draft);
  return (
    // The key starts each step at its top, for the eye and for a screen reader.
    <Screen
      key={stepIndex}
      scrollRef={scrollRef}
      header={<StepHeader stepIndex={stepIndex} onBack={back} />}
      footer={
        <Button
          label={isLast ? 'Build my program' : 'Continue'}
          loading={isSaving}
          onPress={next}
        />
      }
    >
      <Stack gap="xl">
        <Headline title={step.question} subtitle={step.help} />
        <step.Fields form={form} />
      </Stack>
    </Screen>
  );
}
