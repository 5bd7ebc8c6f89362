import { createTransport } from 'nodemailer';
import { REQUEST_TIMEOUT_MS } from '../limits.js';

/** Sends `{ to, subject, text }` through the server at `url` (smtps://user:password@host). */
export async function sendSmtpMail(mail, { url, from, tls }) {
  const transport = createTransport({
    url,
    tls,
    // With an smtp:// URL, fail instead of sending the password and the code unencrypted.
    requireTLS: true,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    greetingTimeout: REQUEST_TIMEOUT_MS,
    socketTimeout: REQUEST_TIMEOUT_MS,
  });
  await transport.sendMail({ ...mail, from });
}
