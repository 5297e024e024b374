import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {createMailer} from '../src/create-mailer.js';

/** Starts an SMTP server on loopback that keeps each message in `messages`. */
export async function startMailInbox() {
  const messages = [];

  async function storeMessage(stream) {
    const {to, subject, text, html} = await simpleParser(stream);
    messages.push({to: to.text, subject, text, html, receivedAt: new Date()});
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      storeMessage(stream).then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    messages,
    mailer: createMailer({
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'Cratelane <cratelane@example.com>',
    }),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
