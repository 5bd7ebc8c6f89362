import { getPlatesPerSide } from './plates';

test.each([
  [225, 'lb', [45, 45]],
  [140, 'lb', [45, 2.5]],
  [102.5, 'kg', [25, 15, 1.25]],
  [45, 'lb', []],
  [30, 'lb', null],
  [102.06, 'kg', null],
])('%d %s loads %j per side', (weight, unit, expectedPlates) => {
  expect(getPlatesPerSide({ weight, unit })).toEqual(expectedPlates);
});
