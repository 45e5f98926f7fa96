import type { OnProgress } from '@plimsoll/interchange';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { letScreenDraw } from './letScreenDraw';

const STOPPED = new Error('Stopped');

/** Work that is done in slices, shows how far it is, and can be stopped between two of them. */
export function useLongTask<Input, Result>(
  work: (input: Input, onProgress: OnProgress) => Promise<Result>,
) {
  const [percent, setPercent] = useState(0);
  const stopAsked = useRef(false);

  async function onProgress(fraction: number) {
    setPercent(Math.floor(fraction * 100));
    await letScreenDraw();
    if (stopAsked.current) throw STOPPED;
  }

  const { mutate, reset, isPending, isSuccess, data, variables, error } = useMutation({
    async mutationFn(input: Input) {
      stopAsked.current = false;
      await onProgress(0);
      return work(input, onProgress);
    },
  });

  const wasStopped = error === STOPPED;
  return {
    start: mutate,
    stop: () => void (stopAsked.current = true),
    reset,
    isRunning: isPending,
    isDone: isSuccess,
    wasStopped,
    percent,
    input: variables,
    result: data,
    failure: wasStopped ? undefined : error?.message,
  };
}
