import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

const UNDELIVERABLE_DOMAIN = '@undeliverable.test';

/** Keeps the latest mail to each address. Mail to undeliverable.test fails as SMTP would. */
export async function sendMailToOutbox(mail) {
  if (mail.to.endsWith(UNDELIVERABLE_DOMAIN)) {
    throw Object.assign(new Error('Recipient rejected'), { code: 'EENVELOPE', responseCode: 550 });
  }
  await getMailReference(mail.to).set(mail);
}

/** `GET readOutbox?email=...` answers with the latest mail to that address, or null. */
export const readOutbox = onRequest({ cors: true }, async (request, response) => {
  const snapshot = await getMailReference(String(request.query.email)).get();
  response.json(snapshot.data() ?? null);
});

function getMailReference(email) {
  return getFirestore().collection('outbox').doc(encodeURIComponent(email.trim().toLowerCase()));
}
