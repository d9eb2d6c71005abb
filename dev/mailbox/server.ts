import { once } from 'node:events';
import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK, type Stack } from '../stack/stack';
import type { DemoPeople } from './demoPeople';
import { mailboxPage, type Message, type StepsPanel } from './page';

type Mailbox = {
  /** Adds their buttons to the page, once there is data for them to act on. */
  offerSteps(people: DemoPeople): void;
};

async function panelOf(
  people: DemoPeople,
  { request, outcome }: Record<string, string>,
): Promise<StepsPanel | undefined> {
  const requests = await people.requests();
  const chosen = requests.find(({ id }) => id === request) ?? requests[0];
  return chosen && { requests, chosenId: chosen.id, steps: await people.stepsOn(chosen.id), outcome };
}

/** Says what came of it. */
async function takeStep(people: DemoPeople, requestId: string, stepId: unknown): Promise<string> {
  const step = (await people.stepsOn(requestId)).find(({ id }) => id === stepId);
  if (!step) return 'The request has moved on, so nothing was done.';
  return people.take(step).then(
    () => `Done: ${step.label}.`,
    (error: Error) => `The server refused: ${error.message}.`,
  );
}

/** A real SMTP server and the local SMS gateway, with one inbox: a page at `/` and JSON at `/messages`. */
export async function startMailbox({ listenOn, ports }: Stack): Promise<Mailbox> {
  const messages: Message[] = [];
  let people: DemoPeople | undefined;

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

  const site = new Hono()
    .get('/messages', (context) => context.json(messages))
    .post('/sms', async (context) => {
      const { to, text } = (await context.req.json<Partial<Message> | null>().catch(() => null)) ?? {};
      const isSms = typeof to === 'string' && typeof text === 'string';
      if (isSms) messages.push({ channel: 'sms', to, text });
      return context.body(null, isSms ? 204 : 400);
    })
    .get('/', async (context) =>
      context.html(mailboxPage(messages, people && (await panelOf(people, context.req.query())))),
    )
    .post('/requests/:id', csrf(), async (context) => {
      if (!people) return context.notFound();
      const request = context.req.param('id');
      const outcome = await takeStep(people, request, (await context.req.parseBody()).step);
      return context.redirect(`/?${new URLSearchParams({ request, outcome })}`, 303);
    });
  const http = createServer(getRequestListener(site.fetch, { overrideGlobalObjects: false }));

  await Promise.all([
    once(smtp.listen(ports.smtp, LOOPBACK), 'listening'),
    once(http.listen(ports.mailbox, listenOn), 'listening'),
  ]);
  return { offerSteps: (given) => void (people = given) };
}
