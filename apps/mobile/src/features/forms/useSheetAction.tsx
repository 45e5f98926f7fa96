import { useMutation } from '@tanstack/react-query';

import { Notice } from '../../ui';

/** An action taken in a sheet, where a snackbar would be hidden. Show `failure` by its button. */
export function useSheetAction<Input = void>(
  action: (input: Input) => unknown,
  onDone: () => void,
) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (input: Input) => action(input),
    onSuccess: () => onDone(),
  });
  return {
    run: (input: Input) => mutate(input),
    isPending,
    failure: error && <Notice kind="error" message={error.message} />,
  };
}
