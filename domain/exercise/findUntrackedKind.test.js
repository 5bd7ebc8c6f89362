import { findUntrackedKind } from './findUntrackedKind';

test.each([
  ['Leg Press', 'machine'],
  ['Squat (Smith Machine)', 'machine'],
  ['Lat Pulldown (Machine)', 'machine'],
  ['Triceps Push-downs', 'cable'],
  ['Crunch (Cable)', 'cable'],
  ['Pull Ups', 'bodyweight'],
  ['Bicycle Crunch', 'bodyweight'],
  ['Kettlebell Swing', 'otherEquipment'],
  ['Running (Treadmill)', 'cardio'],
  ['Rowing (Machine)', 'cardio'],
  ['Jump Rope', 'cardio'],
])('"%s" is %s', (name, expectedKind) => {
  expect(findUntrackedKind(name)).toBe(expectedKind);
});

test.each(['Walking Lunge', "Farmer's Walk", 'Hack Squat (Barbell)', 'Kniebeuge'])(
  '"%s" can be a free-weight exercise',
  (name) => {
    expect(findUntrackedKind(name)).toBeNull();
  },
);
