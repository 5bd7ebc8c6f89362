import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, press } from './renderApp';

const SET_ROW_NAME = /^(Set|Warm-up) \d+, /;

/** Returns a `seed` that starts a workout with `entries`. */
export function seedActiveWorkout(...entries) {
  return ({ actions }) => actions.addSets({ entries, source: 'manual' });
}

/** Returns the accessible name of each set row on screen. */
export function listSetRowNames() {
  const rows = screen.queryAllByRole('button', { name: SET_ROW_NAME });
  return rows.map((row) => row.props.accessibilityLabel);
}

export function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Presses the radio option or switch with this accessible name. */
export async function selectOption(name) {
  fireEvent.press(screen.getByRole(/^(radio|switch)$/, { name }));
  await advanceTime(50);
}

export async function openSettingsFromWorkout() {
  await press('Workout menu');
  await press('Settings');
}
