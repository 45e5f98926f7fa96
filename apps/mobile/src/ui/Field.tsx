import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';

import { Stack } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label?: string;
  /** Under the control, until an error takes its place. */
  hint?: string;
  error?: string;
  grow?: boolean;
  ref?: Ref<View>;
  children: ReactNode;
}

/** A label over any control, and its error under it. */
export function Field({ label, hint, error, grow, ref, children }: FieldProps) {
  useAnnouncement(error);
  return (
    <Stack ref={ref} gap="sm" grow={grow}>
      {label ? (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {error || hint}
        </Text>
      ) : null}
    </Stack>
  );
}
