import { EmptyState } from '../ui/EmptyState';

export function NoExerciseMatch({ onCreate }) {
  return (
    <EmptyState
      icon="search"
      title="No match"
      message="Try another name or muscle group, or add it as your own exercise."
      actionLabel="Create exercise"
      onAction={onCreate}
    />
  );
}
