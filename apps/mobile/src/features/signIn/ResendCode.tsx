import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/AppContext';
import { useClock } from '../../context/useClock';
import { sizes } from '../../theme/tokens';
import { Button, Stack, Text, useSnackbar } from '../../ui';
import { FailureNotice } from './FailureNotice';
import { useSendCode } from './useSendCode';

/** A new code cancels the last, so give that one time to arrive. */
const WAIT_SECONDS = 30;

export function ResendCode({ email, onSent }: { email: string; onSent: () => void }) {
  const { clock } = useServices();
  const snackbar = useSnackbar();
  const sendCode = useSendCode();
  const [sentAt, setSentAt] = useState(clock.now);
  const wait = useClock((now) => Math.max(0, WAIT_SECONDS - Math.floor((now - sentAt) / 1000)));

  function onSuccess() {
    setSentAt(clock.now());
    snackbar.show({ message: 'A new code is on its way.' });
    onSent();
  }

  if (wait > 0) {
    return (
      <Stack align="center" justify="center" style={styles.waiting}>
        <Text tone="muted" tabular>
          Send a new code in {wait}&nbsp;s
        </Text>
      </Stack>
    );
  }
  return (
    <>
      <FailureNotice error={sendCode.error} />
      <Button
        compact
        variant="ghost"
        tone="accent"
        label="Send a new code"
        loading={sendCode.isPending}
        onPress={() => sendCode.mutate(email, { onSuccess })}
      />
    </>
  );
}

const styles = StyleSheet.create({ waiting: { minHeight: sizes.target } });
