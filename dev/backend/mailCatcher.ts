import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface MailCatcher {
  url: string;
  latestCode(email: string): string | undefined;
  close(): Promise<void>;
}

export type CodeListener = (email: string, code: string) => void;

/** A real SMTP server on loopback that keeps each address's latest sign-in code. */
export async function startMailCatcher(onCode?: CodeListener): Promise<MailCatcher> {
  const codes = new Map<string, string>();

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(message, { envelope }, done) {
      const code = (await text(message)).match(/code is (\d+)/)?.[1];
      const email = envelope.rcptTo[0]?.address;
      if (email && code) {
        codes.set(email, code);
        onCode?.(email, code);
      }
      done();
    },
  });
  smtp.on('error', (error) => console.error(`Mail catcher: ${error.message}`));
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    latestCode: (email) => codes.get(email),
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
