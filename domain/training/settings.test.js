import { applySettingsChanges, createDefaultSettings } from './settings';

test('a new unit switches a default increment', () => {
  expect(applySettingsChanges(createDefaultSettings('lb'), { unit: 'kg' }).increment).toBe(2.5);
});

test('a new unit keeps a chosen increment', () => {
  const settings = { ...createDefaultSettings('lb'), increment: 1 };
  expect(applySettingsChanges(settings, { unit: 'kg' }).increment).toBe(1);
});
