import { createAppStoreSigner } from '../../test/support/server/createAppStoreSigner';
import { createCertificate } from '../../test/support/server/createCertificate';
import { InvalidProofError } from '../entitlement/InvalidProofError';
import { verifyAppleSignature } from './verifyAppleSignature';

async function signAndVerify(overrides, payload = {}) {
  const signer = createAppStoreSigner(overrides);
  return verifyAppleSignature(await signer.signPayload(payload), signer.rootFingerprint);
}

test('returns the payload of a JWS whose chain ends in the pinned root', async () => {
  expect(await signAndVerify({}, { productId: 'plan' })).toMatchObject({ productId: 'plan' });
});

test('accepts a certificate that expired after it signed', async () => {
  const signedDate = Date.parse('2019-06-01');
  const payload = await signAndVerify({ leaf: { validTo: '2020-01-01' } }, { signedDate });
  expect(payload).toEqual({ signedDate });
});

test("refuses a well-formed chain that does not end in Apple's root", async () => {
  const jws = await createAppStoreSigner().signPayload({});
  await expect(verifyAppleSignature(jws)).rejects.toThrow('pinned root');
});

test.each([
  ['leaf', 'Test intermediate'],
  ['intermediate', 'Test root'],
])('refuses a %s that only names its issuer', async (role, name) => {
  const issuer = createCertificate({ name, isAuthority: true });
  await expect(signAndVerify({ [role]: { issuer } })).rejects.toThrow('not issued by');
});

test('refuses an intermediate that is not a certificate authority', async () => {
  const result = signAndVerify({ intermediate: { isAuthority: false } });
  await expect(result).rejects.toThrow('not issued by');
});

test.each(['leaf', 'intermediate'])('refuses a %s without its extension', async (role) => {
  await expect(signAndVerify({ [role]: { extensionIds: [] } })).rejects.toThrow('extension');
});

test.each([
  ['had expired', { validTo: '2020-01-01' }],
  ['was not yet valid', { validFrom: '2099-01-01' }],
])('refuses a certificate that %s when it signed', async (_, leaf) => {
  await expect(signAndVerify({ leaf })).rejects.toThrow('not valid at signedDate');
});

test('refuses a payload that changed after signing', async () => {
  const signer = createAppStoreSigner();
  const [header, , signature] = (await signer.signPayload({ productId: 'first' })).split('.');
  const [, payload] = (await signer.signPayload({ productId: 'second' })).split('.');

  const result = verifyAppleSignature(`${header}.${payload}.${signature}`, signer.rootFingerprint);

  await expect(result).rejects.toThrow('signature verification failed');
});

test('refuses a bare transaction id', async () => {
  await expect(verifyAppleSignature('2000000123456789')).rejects.toThrow(InvalidProofError);
});
