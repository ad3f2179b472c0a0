import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback, LOOPBACK_ADDRESS } from './network';

export interface MailedCode {
  recipient: string;
  code: string;
  /** ISO 8601. */
  receivedAt: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Newest first. */
  getCodes(): MailedCode[];
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps the one-time code of each mail and delivers nothing. */
export async function startMailCatcher(onCode?: (mail: MailedCode) => void): Promise<MailCatcher> {
  const codes: MailedCode[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, respond) {
      simpleParser(stream).then(({ text, subject }) => {
        const recipient = envelope.rcptTo[0]?.address;
        const code = text?.match(/\b\d{6}\b/)?.[0];
        if (!recipient || !code) return respond(new Error(`Mail "${subject}" has no 6-digit code`));

        const mail = { recipient, code, receivedAt: new Date().toISOString() };
        codes.unshift(mail);
        onCode?.(mail);
        return respond();
      }, respond);
    },
  });
  smtpServer.on('error', (error) => console.error(`Mail catcher: ${error.message}`));
  const port = await listenOnLoopback(smtpServer.server);

  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${port}`,
    getCodes: () => codes,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
