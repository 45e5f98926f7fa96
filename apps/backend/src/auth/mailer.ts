import { createTransport } from 'nodemailer';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** The phone gives up after 10 s, and nodemailer would wait for minutes. */
const TIMEOUTS = { connectionTimeout: '4000', greetingTimeout: '4000', socketTimeout: '8000' };

/** Mail that leaves this machine needs TLS. Options in the URL's own query come first. */
function withDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const tlsOption = LOOPBACK_HOSTS.includes(url.hostname) ? 'ignoreTLS' : 'requireTLS';
  const options = { ...TIMEOUTS, [tlsOption]: 'true', ...Object.fromEntries(url.searchParams) };
  url.search = new URLSearchParams(options).toString();
  return url.href;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(withDefaults(smtpUrl));
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
