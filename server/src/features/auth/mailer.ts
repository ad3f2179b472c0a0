import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';
import type { Config } from '../../config.js';

/** Leaves a second of the app's 4 s timeout for the password check and the network. */
const SEND_TIMEOUT_MS = 3000;

interface CodeMail {
  email: string;
  code: string;
  lifetimeMinutes: number;
}

export interface Mailer {
  sendCode: (mail: CodeMail) => Promise<void>;
}

export function createMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });

  return {
    async sendCode({ email, code, lifetimeMinutes }) {
      const delivery = transport.sendMail({
        from: mailFrom,
        to: { name: '', address: email },
        subject: `${code} is your Gatepost sign-in code`,
        text: [
          `Your Gatepost sign-in code is ${code}.`,
          `It works once and expires in ${lifetimeMinutes} minutes.`,
          'If you did not just sign in, someone else knows your password. Tell your organizer.',
        ].join('\n\n'),
      });
      // Nodemailer's timeouts apply to each SMTP step and release the socket; this bounds the sum.
      await pTimeout(delivery, { milliseconds: SEND_TIMEOUT_MS });
    },
  };
}
