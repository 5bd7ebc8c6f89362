import { capitalize } from '../../utils/formatText';

/** "Chest · Barbell" */
export function describeExercise({ muscleGroup, equipment }) {
  return [muscleGroup, equipment].filter(Boolean).map(capitalize).join(' · ');
}
