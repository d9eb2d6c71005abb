import { APP_NAME } from '@/constants/app';
import { GATEWAY_TIMEOUT_MS } from '@/constants/limits';
import { Unanswered } from '../gateways/unanswered';
import { settings } from '../platform/settings';
import { emailHtml, emailText, type Email } from './frame';

/** Resolves once the mail server has taken the message. */
export async function sendBySmtp(to: string, email: Email): Promise<void> {
  const { SMTP_URL, MAIL_FROM, SUPPORT_EMAIL } = settings();
  // Most instances never send an e-mail.
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: SMTP_URL,
    // A password must never cross an unencrypted connection.
    requireTLS: new URL(SMTP_URL).password !== '',
    connectionTimeout: GATEWAY_TIMEOUT_MS,
    greetingTimeout: GATEWAY_TIMEOUT_MS,
    socketTimeout: GATEWAY_TIMEOUT_MS,
  });
  // Nodemailer reads the message only once it has connected and signed in.
  let isHandedOver = false;
  transport.use('stream', ({ message }, done) => {
    message.processFunc((stream) => {
      isHandedOver = true;
      return stream;
    });
    done();
  });
  const sending = transport.sendMail({
    messageId: email.id && `<${email.id}@${MAIL_FROM.split('@').at(-1)}>`,
    from: { name: APP_NAME, address: MAIL_FROM },
    // As an object, the address is never parsed into several.
    to: { name: '', address: to },
    replyTo: SUPPORT_EMAIL,
    subject: email.subject,
    text: emailText(email),
    html: emailHtml(email),
    headers: email.unsubscribe && {
      'List-Unsubscribe': `<${email.unsubscribe.url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
  await sending.catch((error: { responseCode?: number }) => {
    throw isHandedOver && !error.responseCode ? new Unanswered('The mail server did not answer.') : error;
  });
}
