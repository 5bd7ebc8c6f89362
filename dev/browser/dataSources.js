import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSampleStorage } from '../sample/createSampleStorage';
import { createIndexedDbStorage } from './createIndexedDbStorage';

const SELECTION_KEY = 'dev:dataSource';

/** Each sample has its own storage, so loading one never touches the developer's own log. */
export const DATA_SOURCE_LABELS = {
  own: 'My log',
  month: 'One month',
  tenYears: 'Ten years',
  empty: 'Empty, for large imports',
};

export function getSelectedDataSource() {
  return localStorage.getItem(SELECTION_KEY) ?? 'own';
}

export function openDataSource(name) {
  return name === 'own' ? AsyncStorage : createIndexedDbStorage(`repcall-${name}`);
}

/** Selects `name` for this and later page loads. A sample is generated anew, up to today. */
export async function loadDataSource(name) {
  const storage = openDataSource(name);
  if (name !== 'own') {
    const sampleStorage = await createSampleStorage(name);
    await storage.clear();
    await storage.multiSet([...sampleStorage.controls.values]);
  }
  localStorage.setItem(SELECTION_KEY, name);
  return storage;
}
