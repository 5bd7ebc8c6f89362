import { BAR_WEIGHTS } from '../../constants/training';

const PLATE_WEIGHTS = { lb: [45, 35, 25, 10, 5, 2.5, 1.25], kg: [25, 20, 15, 10, 5, 2.5, 1.25] };

/**
 * Returns the plates on one side of a standard bar in the set's own unit, heaviest first: empty for
 * the bar alone, and null if standard plates cannot make the weight.
 */
export function getPlatesPerSide({ weight, unit }) {
  const plates = [];
  let remainingWeight = (weight - BAR_WEIGHTS[unit]) / 2;
  for (const plateWeight of PLATE_WEIGHTS[unit]) {
    while (remainingWeight >= plateWeight) {
      plates.push(plateWeight);
      remainingWeight -= plateWeight;
    }
  }
  return remainingWeight === 0 ? plates : null;
}
