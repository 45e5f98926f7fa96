import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface SteeredScrollViewProps extends ScrollViewProps {
  y: number;
  /** Changing it scrolls back to `y`. */
  occasion: unknown;
  ref?: Ref<ScrollView | null>;
}

/** The chat library keeps its list's ref to itself, so the scrolling is steered from inside. */
export function SteeredScrollView({ y, occasion, ref, ...rest }: SteeredScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollView.current, []);
  useEffect(() => {
    scrollView.current?.scrollTo({ y, animated: false });
  }, [y, occasion]);

  return <ScrollView ref={scrollView} {...rest} />;
}
