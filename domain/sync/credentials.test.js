import { normalizeEmail, normalizeSignInCode, validateCredentials } from './credentials';

test('an address is trimmed and lower-cased', () => {
  expect(normalizeEmail(' Lifter@Example.com ')).toBe('lifter@example.com');
});

test('a pasted code keeps its first six digits', () => {
  expect(normalizeSignInCode('Code: 123 456 7')).toBe('123456');
});

test.each(['', 'lifter', 'lifter@example', 'a b@example.com', 'lifter@example..com'])(
  'rejects the address "%s"',
  (email) => expect(validateCredentials({ email })).toEqual({ email: 'invalidEmail' }),
);

test('only a new password has a minimum length', () => {
  expect(validateCredentials({ password: 'short', newPassword: 'short' })).toEqual({
    newPassword: 'weakPassword',
  });
});

test('valid values have no errors', () => {
  expect(validateCredentials({ email: 'a+b@mail.example.com ', code: '012345' })).toEqual({});
});
