import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { RATE_LIMITS } from '../limits.js';
import { createRefusal } from '../refusals.js';

/**
 * Counts one request against each limit, or throws `rate-limited` and counts nothing. `subjects`
 * maps a name in RATE_LIMITS to the e-mail or IP address that it counts. A window starts with its
 * first request.
 */
export async function consumeRateLimits(subjects, computeHash) {
  const firestore = getFirestore();
  const limits = Object.keys(subjects).map((name) => RATE_LIMITS[name]);
  const references = Object.entries(subjects).map(([name, subject]) =>
    firestore.collection('rateLimits').doc(computeHash(name, subject)),
  );

  await firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...references);
    const now = Date.now();
    const counters = limits.map((limit, index) => incrementCounter(snapshots[index], limit, now));

    const exceeded = counters.filter((counter, index) => counter.count > limits[index].maxCount);
    if (exceeded.length > 0) {
      const retryAt = Math.max(...exceeded.map(({ expiresAt }) => expiresAt.toMillis()));
      throw createRefusal('rate-limited', { retryAfterSeconds: Math.ceil((retryAt - now) / 1000) });
    }
    counters.forEach((counter, index) => transaction.set(references[index], counter));
  });
}

function incrementCounter(snapshot, { windowMs }, now) {
  const counter = snapshot.data();
  if (counter && counter.expiresAt.toMillis() > now) {
    return { ...counter, count: counter.count + 1 };
  }
  return { count: 1, expiresAt: Timestamp.fromMillis(now + windowMs) };
}
