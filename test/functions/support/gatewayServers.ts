import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '@/dev/stack/stack';

export type Received = { method?: string; url: URL; headers: IncomingHttpHeaders; body: string };

const accept = (response: ServerResponse): unknown => response.end('accepted');

/** An HTTP gateway on loopback for this test file. Replace `answer` to make it fail. */
export function httpGateway() {
  const gateway = {
    address: '',
    received: [] as Received[],
    answer: accept,
    recover: () => void (gateway.answer = accept),
  };
  const server = createServer(async (request, response) => {
    const { method, url = '', headers } = request;
    gateway.received.push({ method, url: new URL(url, gateway.address), headers, body: await text(request) });
    gateway.answer(response.setHeader('connection', 'close'));
  });
  beforeAll(async () => {
    await once(server.listen(0, LOOPBACK), 'listening');
    gateway.address = `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
  });
  beforeEach(() => void Object.assign(gateway, { received: [], answer: accept }));
  afterAll(() => server.close().closeAllConnections());
  return gateway;
}

/** A real SMTP server on loopback for this test file. */
export function mailServer() {
  const arrivals = new EventEmitter();
  const mail = {
    address: '',
    isDown: false,
    /** Takes each message, and hangs up without saying so. */
    isMute: false,
    received: [] as ParsedMail[],
    nextMessage: () => once(arrivals, 'message'),
  };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_, done) =>
      done(mail.isDown ? Object.assign(new Error('Down'), { responseCode: 421 }) : null),
    onData: (stream, _, done) =>
      void simpleParser(stream).then((message) => {
        mail.received.push(message);
        if (mail.isMute) server.connections.forEach((connection) => connection.close());
        else done();
        arrivals.emit('message');
      }, done),
  });
  beforeAll(async () => {
    await once(server.listen(0, LOOPBACK), 'listening');
    mail.address = `smtp://${LOOPBACK}:${(server.server.address() as AddressInfo).port}`;
  });
  beforeEach(() => void Object.assign(mail, { isDown: false, isMute: false, received: [] }));
  afterAll(() => new Promise<void>((resolve) => server.close(resolve)));
  return mail;
}

/** Serves a page's function on loopback for this test file, as its `FUNCTIONS_URL`. */
export function servePage(page: (request: never, response: never) => unknown) {
  const server = createServer(page);
  beforeAll(async () => {
    await once(server.listen(0, LOOPBACK), 'listening');
    process.env.FUNCTIONS_URL = `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
  });
  afterAll(() => server.close().closeAllConnections());
}

/** Gets a page, or posts these fields to it. */
export async function visit(url: string, fields?: Record<string, string>) {
  const response = await fetch(url, {
    headers: { 'accept-language': 'en' },
    ...(fields && { method: 'POST', body: new URLSearchParams(fields) }),
  });
  return { status: response.status, headers: response.headers, html: await response.text() };
}
