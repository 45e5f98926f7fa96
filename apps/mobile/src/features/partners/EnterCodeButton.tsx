import { useState } from 'react';

import { Button } from '../../ui';
import { CodeSheet } from './CodeSheet';
import { RequestSheet, type InviteRequest } from './RequestSheet';

/** The invited trainee's side: enter the code, see who is asking, and answer. */
export function EnterCodeButton() {
  const [entering, setEntering] = useState(false);
  const [request, setRequest] = useState<InviteRequest | null>(null);
  return (
    <>
      <Button label="Enter a code" variant="secondary" grow onPress={() => setEntering(true)} />
      {entering && <CodeSheet onFound={setRequest} onClose={() => setEntering(false)} />}
      {request && <RequestSheet request={request} onClose={() => setRequest(null)} />}
    </>
  );
}
