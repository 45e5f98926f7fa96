import { Fragment } from 'react';

import { ACCESSES, NIGHTS, type FakeRecovery } from '../fakes/recovery';
import { Choice } from './Choice';

const NAMES = { healthStore: 'Health data', ring: 'Ring' };

/** The app sees a change when it next reads the source: switch that off and on in Profile. */
export function RecoveryControls({ sources }: { sources: FakeRecovery[] }) {
  return sources.map(({ source, access, night }) => (
    <Fragment key={source}>
      <Choice label={`${NAMES[source]}: access`} store={access} values={ACCESSES} />
      <Choice label={`${NAMES[source]}: next reading`} store={night} values={NIGHTS} />
    </Fragment>
  ));
}
