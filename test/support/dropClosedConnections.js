import { setTimeout as delay } from 'node:timers/promises';

const EVENT_LOOP_WAIT_MS = 100;

// Loading a test file can block the process past the emulators' 5 s keep-alive timeout. Until the
// event loop runs again, fetch would send the first request on a pooled connection that is closed.
beforeAll(() => delay(EVENT_LOOP_WAIT_MS));
