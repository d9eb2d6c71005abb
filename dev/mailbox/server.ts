import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK, type Stack } from '../stack/stack';
import { mailboxPage, type Message } from './page';

/** A real SMTP server and the local SMS gateway, with one inbox: a page at `/` and JSON at `/messages`. */
export async function startMailbox({ listenOn, ports }: Stack): Promise<void> {
  const messages: Message[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) =>
      void simpleParser(stream).then(({ subject, text = '' }) => {
        messages.push(
          ...envelope.rcptTo.map(({ address }): Message => ({
            channel: 'email',
            to: address,
            subject,
            text,
          })),
        );
        done();
      }, done),
  });

  const http = createServer(async (request, response) => {
    if (request.method === 'POST') {
      const { to, text } = ((await json(request).catch(() => null)) ?? {}) as Partial<Message>;
      const isSms = typeof to === 'string' && typeof text === 'string';
      if (isSms) messages.push({ channel: 'sms', to, text });
      response.writeHead(isSms ? 204 : 400).end();
    } else if (request.url === '/messages') {
      response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(messages));
    } else {
      response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(mailboxPage(messages));
    }
  });

  await Promise.all([
    once(smtp.listen(ports.smtp, LOOPBACK), 'listening'),
    once(http.listen(ports.mailbox, listenOn), 'listening'),
  ]);
}
