import { useMutation } from '@tanstack/react-query';

import { useSnackbar } from '../ui';

/** A mutation whose failure is shown to the trainee, with a way to try it again. */
export function useAction<Input = void, Result = unknown>(
  action: (input: Input) => Promise<Result>,
  onDone?: (result: Result, input: Input) => void,
) {
  const snackbar = useSnackbar();
  const mutation = useMutation({
    mutationFn: (input: Input) => action(input),
    onSuccess: (result, input) => onDone?.(result, input),
    onError: (error, input): void =>
      snackbar.show({
        message: error.message,
        action: { label: 'Try again', onPress: () => mutation.mutate(input) },
      }),
  });
  return mutation;
}
