import { Stack } from './layout';
import { Text } from './Text';

/** A large title that scrolls with the content, and a quieter line under it. */
export function Headline({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <Stack gap="xs">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="muted">{subtitle}</Text>
    </Stack>
  );
}
