import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback.js';

export interface MailServer {
  url: string;
  getMails: (recipient: string) => ParsedMail[];
  getLatestCode: (recipient: string) => string;
  stop: () => Promise<void>;
}

export async function startMailServer(): Promise<MailServer> {
  const deliveries: { recipients: string[]; mail: ParsedMail }[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, accept) {
      simpleParser(stream).then((mail) => {
        deliveries.push({ recipients: envelope.rcptTo.map(({ address }) => address), mail });
        accept();
      }, accept);
    },
  });
  smtpServer.on('error', (error) => {
    console.warn(`SMTP client error: ${error.message}`);
  });
  const port = await listenOnLoopback(smtpServer.server);

  function getMails(recipient: string): ParsedMail[] {
    return deliveries
      .filter(({ recipients }) => recipients.includes(recipient))
      .map(({ mail }) => mail);
  }

  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    getMails,
    getLatestCode(recipient) {
      const code = getMails(recipient).at(-1)?.text?.match(/\d{6}/)?.[0];
      if (code === undefined) throw new Error(`No code was mailed to ${recipient}`);
      return code;
    },
    stop: () =>
      new Promise((resolve) => {
        smtpServer.close(resolve);
      }),
  };
}
