import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createCertificate } from '../../test/support/server/createCertificate';
import { sendSmtpMail } from './sendSmtpMail';

const MAIL = { to: 'lifter@repcall.test', subject: 'Your code', text: 'Enter 123456' };
const { certificate, privateKey } = createCertificate({ name: 'localhost', isAuthority: true });
const TRUSTED_TLS = { ca: certificate.toString(), servername: 'localhost' };

let server;
let receivedMails;

afterEach(() => new Promise((resolve) => server.close(resolve)));

async function startServer(options) {
  receivedMails = [];
  server = new SMTPServer({
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    cert: certificate.toString(),
    disableReverseLookup: true,
    onAuth({ username, password }, session, callback) {
      callback(password === 'p@ss' ? null : new Error('Wrong password'), { user: username });
    },
    async onData(stream, { envelope, secure }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      receivedMails.push({ recipients, isEncrypted: secure, source: await readText(stream) });
      callback();
    },
    ...options,
  });
  // The server reports a handshake that the client aborts as an error event.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
}

function sendMail({ protocol = 'smtp', password = 'p%40ss', tls = TRUSTED_TLS } = {}) {
  const url = `${protocol}://sender:${password}@127.0.0.1:${server.server.address().port}`;
  return sendSmtpMail(MAIL, { url, from: 'Repcall <codes@repcall.test>', tls });
}

test('delivers the sender, subject and text', async () => {
  await startServer();
  await sendMail();

  const [{ source }] = receivedMails;
  expect(source).toContain('From: Repcall <codes@repcall.test>');
  expect(source).toContain('Subject: Your code');
  expect(source).toContain('Enter 123456');
});

test.each(['smtp', 'smtps'])('an %s URL delivers to the recipient over TLS', async (protocol) => {
  await startServer({ secure: protocol === 'smtps' });
  await sendMail({ protocol });
  expect(receivedMails).toMatchObject([{ recipients: [MAIL.to], isEncrypted: true }]);
});

test('rejects when the server offers no TLS', async () => {
  await startServer({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true });
  await expect(sendMail()).rejects.toMatchObject({ code: 'ETLS' });
});

test('rejects when the certificate is not trusted', async () => {
  await startServer();
  await expect(sendMail({ tls: {} })).rejects.toThrow(/self.signed certificate/);
});

test('rejects when the password is wrong', async () => {
  await startServer();
  await expect(sendMail({ password: 'wrong' })).rejects.toMatchObject({ code: 'EAUTH' });
});

test('rejects when the server refuses the recipient', async () => {
  await startServer({ onRcptTo: (address, session, callback) => callback(new Error('No user')) });
  await expect(sendMail()).rejects.toMatchObject({ code: 'EENVELOPE', responseCode: 550 });
});
