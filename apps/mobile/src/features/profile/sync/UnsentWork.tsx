import { formatNumber } from '@plimsoll/training';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '../../../context/AppContext';
import { useRecords } from '../../../context/useRecords';
import { ListGroup, ListRow, Notice } from '../../../ui';
import { describeUnsent } from './describeUnsent';

export function UnsentWork() {
  const { records, sync } = useAccount();
  const edits = useRecords((state) => state.edits);
  const syncing = useStore(sync.state, (state) => state.syncing);
  const { data, error } = useQuery({
    queryKey: ['unsent', edits, syncing],
    queryFn: () => records.readUnsent().then(describeUnsent),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (error) return <Notice kind="error" message={error.message} />;
  if (!data) return null;
  return (
    <>
      {data.waiting.length > 0 && (
        <ListGroup title="Waiting to be sent">
          {data.waiting.map(({ name, count }) => (
            <ListRow key={name} accessible title={name} value={formatNumber(count)} />
          ))}
        </ListGroup>
      )}
      {data.refused.length > 0 && (
        <>
          <ListGroup title="Not accepted by the server">
            {data.refused.map(({ id, title, reason }) => (
              <ListRow key={id} accessible title={title} subtitle={reason} />
            ))}
          </ListGroup>
          <Notice message="What was not accepted stays on this phone and in your export. Every sync tries it again." />
        </>
      )}
    </>
  );
}
