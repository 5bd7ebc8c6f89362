import { fireEvent, screen } from '@testing-library/react-native';

import { createStrongFile, readImportFixture } from '../support/importFiles';
import {
  advanceTime,
  createEntry,
  logPastWorkout,
  press,
  renderApp,
  restartApp,
} from '../support/renderApp';

const CUSTOM_FILE = createStrongFile({ name: 'Seesaw (Dumbbell)' });

const seedWorkout = (appStore) => logPastWorkout(appStore, 1, [createEntry('Bench Press', 5, 225)]);

function renderSubscriber(seed = seedWorkout) {
  return renderApp({
    seed: async (appStore, services) => {
      await services.billing.controls.subscribe();
      await seed(appStore);
    },
  });
}

async function openImport() {
  await press('Settings');
  await press(/^Import/);
}

async function chooseFile(text) {
  const services = await renderApp();
  await openImport();
  services.files.controls.pickedFile = { name: 'export.csv', text };
  await press('Choose a file');
  return services;
}

async function openExport() {
  await press('Settings');
  await press('Export');
}

describe('import', () => {
  test('the preview shows the source, the dates and what is left out', async () => {
    await chooseFile(readImportFixture('strong-no-unit.csv'));
    await press(/^Pounds/);

    expect(screen.getByText('From Strong')).toBeOnTheScreen();
    expect(screen.getByText('Mar 2, 2026 – Mar 4, 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sets: 4')).toBeOnTheScreen();
    expect(screen.getByText('Triceps Pushdown (Cable)')).toBeOnTheScreen();
    expect(screen.getByText(/^Outside 1–100 reps.*row 7$/)).toBeOnTheScreen();
  });

  test('a file that names its unit is imported without a question', async () => {
    await chooseFile(readImportFixture('hevy-french.csv'));
    await press('Import 2 workouts');

    expect(await screen.findByText('Your history is here')).toBeOnTheScreen();
  });

  test('on the free plan, the result says that older workouts are saved but not listed', async () => {
    await chooseFile(readImportFixture('hevy-lb.csv'));
    await press('Import 1 workout');

    expect(await screen.findByText(/^Everything is saved.*last 14 days/)).toBeOnTheScreen();
  });

  test('the lifter sets the muscle group of a new exercise', async () => {
    await chooseFile(CUSTOM_FILE);
    await press(/^Pounds/);
    await press(/^Seesaw/);
    fireEvent.press(screen.getByRole('radio', { name: 'Shoulders' }));
    await press('Add as a new exercise');

    expect(await screen.findByText('Shoulders · Dumbbell')).toBeOnTheScreen();
  });

  test('the lifter maps a new exercise to an existing one', async () => {
    await chooseFile(CUSTOM_FILE);
    await press(/^Pounds/);
    await press(/^Seesaw/);
    await press(/^Count as an existing exercise/);
    await press(/^Arnold Press/);

    expect(await screen.findByText('Counts as Arnold Press')).toBeOnTheScreen();
  });

  test('an import is undone after a restart', async () => {
    const services = await chooseFile(readImportFixture('hevy-lb.csv'));
    await press('Import 1 workout');
    await restartApp(services);
    await openImport();
    await press(/^Undo import/);
    await press('Remove');

    expect(await screen.findByText('Import undone')).toBeOnTheScreen();
    expect(screen.queryByText('Last import')).toBeNull();
  });

  test('a file that is not a workout export is refused', async () => {
    await chooseFile('name,email\n');

    expect(screen.getByText('That isn’t a workout export')).toBeOnTheScreen();
  });

  test('a full disk stops the import with advice', async () => {
    const services = await chooseFile(readImportFixture('hevy-lb.csv'));
    services.storage.controls.isDiskFull = true;
    await press('Import 1 workout');

    expect(screen.getByText('The import stopped')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('acceptance check 8: Export opens the paywall, and after a purchase produces the CSV', async () => {
    const services = await renderApp({ seed: seedWorkout });
    await openExport();
    await press(/^Buy/);
    await advanceTime(3000);
    await press('CSV');

    expect(services.files.controls.sharedFiles).toEqual([
      {
        fileName: 'repcall-log-2027-01-15.csv',
        text: 'date,exercise,set,reps,weight,unit\r\n2027-01-14 06:00,Bench Press,1,5,225,lb\r\n',
      },
    ]);
  });

  test('a failed export says so, and can be tried again', async () => {
    const { controls } = (await renderSubscriber()).files;
    await openExport();
    controls.isDiskFull = true;
    await press('PDF');
    expect(screen.getByText('Couldn’t export')).toBeOnTheScreen();

    controls.isDiskFull = false;
    await press('PDF');
    expect(controls.sharedFiles).toMatchObject([{ fileName: 'repcall-log-2027-01-15.pdf' }]);
  });

  test('cancelling a slow export shares nothing', async () => {
    const { controls } = (await renderSubscriber()).files;
    await openExport();
    controls.delay = new Promise((resolve) => setTimeout(resolve, 5000));
    await press('PDF');
    expect(screen.getByRole('progressbar', { name: 'Export progress' })).toBeOnTheScreen();

    await press('Cancel');
    await advanceTime(5000);
    expect(controls.sharedFiles).toEqual([]);
  });

  test('an empty log has nothing to export', async () => {
    await renderSubscriber(() => {});
    await openExport();

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  });

  test('the CSV of an empty log has the columns', async () => {
    const { controls } = (await renderSubscriber(() => {})).files;
    await openExport();
    await press('CSV');

    expect(controls.sharedFiles[0].text).toBe('date,exercise,set,reps,weight,unit\r\n');
  });
});
