import { createFakeServices } from '../fakes/createFakeServices';
import { SAMPLE_WORKOUT_COUNTS, generateSampleHistory } from './generateSampleHistory';
import { seedServices } from './seedServices';

/** Returns the memory storage of an onboarded lifter; `size` is 'empty', 'month' or 'tenYears'. */
export async function createSampleStorage(size, { seed } = {}) {
  const services = createFakeServices();
  await seedServices(services, async ({ actions, database }) => {
    const workoutCount = SAMPLE_WORKOUT_COUNTS[size];
    await actions.updateSettings({ onboarded: true });
    await database.saveRecords((now) => generateSampleHistory({ workoutCount, now, seed }), {
      editedAt: 0,
    });
  });
  return services.storage;
}
