import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** False until the phone has said that Reduce Motion is off. */
export function useMotionAllowed(): boolean {
  const [reduced, setReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => listener.remove();
  }, []);
  return !reduced;
}
