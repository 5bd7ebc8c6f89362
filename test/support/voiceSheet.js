import { screen } from '@testing-library/react-native';

import { advanceTime, createEntry, press } from './renderApp';

export const SHEET_CLOSE_MS = 1000;

export const listSetRows = (name = /^Set \d/) => screen.queryAllByRole('button', { name });

export const seedSquat = ({ actions }) =>
  actions.addSets({ entries: [createEntry('Squat', 5, 225)], source: 'manual' });

export async function pressAndClose(name) {
  await press(name);
  await advanceTime(SHEET_CLOSE_MS);
}
