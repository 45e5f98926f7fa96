import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import type { ProfileFields } from './profileFields';
import type { ProfileForm } from './useProfileForm';

/** A step can be taller than a small phone. This keeps what needs an answer in view. */
export function useStepScroll(form: ProfileForm) {
  const scrollRef = useRef<ScrollView>(null);

  // A frame later, so that what has just appeared has been laid out.
  const showEnd = useCallback(() => {
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }, []);

  // Typed answers come last in their steps.
  useEffect(() => {
    const keyboard = Keyboard.addListener('keyboardDidShow', showEnd);
    const answers = form.watch((_fields, { name }) => name === 'runsNow' && showEnd());
    return () => {
      keyboard.remove();
      answers.unsubscribe();
    };
  }, [form, showEnd]);

  function showErrorIn([first]: readonly (keyof ProfileFields)[]) {
    if (first && form.getFieldState(first).invalid) scrollRef.current?.scrollTo({ y: 0 });
    else showEnd();
  }

  return { scrollRef, showErrorIn };
}
