import { callFirebase } from './callFirebase';

afterEach(() => jest.useRealTimers());

test('a request that never answers rejects as unreachable', async () => {
  jest.useFakeTimers();
  const request = callFirebase(() => new Promise(() => {}), 1000);
  jest.advanceTimersByTime(1000);
  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
});

test("a function's reason takes precedence over its status code", async () => {
  const error = { code: 'functions/unavailable', details: { reason: 'mail-failed' } };
  await expect(callFirebase(() => Promise.reject(error))).rejects.toMatchObject({
    code: 'mailFailed',
  });
});

test('an unlisted error keeps its message', async () => {
  const request = callFirebase(() => Promise.reject(new Error('Quota exceeded')));
  await expect(request).rejects.toMatchObject({ code: 'unknown', message: 'Quota exceeded' });
});
