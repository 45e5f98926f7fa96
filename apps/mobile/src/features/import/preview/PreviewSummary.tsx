import type { PickedFile, Preview } from '@plimsoll/interchange';
import { formatCount, formatList } from '@plimsoll/training';

import { Notice, Stack, Text } from '../../../ui';
import { ContentsCard } from '../ContentsCard';
import { describeDays, describeFiles } from '../importWords';

interface PreviewSummaryProps {
  files: readonly PickedFile[];
  preview: Preview;
}

function describeLeftOut({ repeats, setAside }: Preview): string {
  return formatList([
    ...(repeats > 0 ? [`${formatCount(repeats, 'session')} that you already have`] : []),
    ...(setAside.length > 0 ? [`${formatCount(setAside.length, 'item')} set aside below`] : []),
  ]);
}

export function PreviewSummary({ files, preview }: PreviewSummaryProps) {
  const hasNew = preview.sessions.length > 0;
  const leftOut = describeLeftOut(preview);
  return (
    <>
      <Stack gap="xs">
        <Text role="heading" variant="h2">
          {hasNew ? describeDays(preview) : 'Nothing new to add'}
        </Text>
        <Text tone="muted">{`From ${describeFiles(files)}`}</Text>
      </Stack>
      {hasNew && <ContentsCard contents={preview} />}
      {leftOut ? <Notice message={`Left out: ${leftOut}.`} /> : null}
    </>
  );
}
