import { ProgressBar } from '../ui/ProgressBar';

export function SyncProgressBar({ progress, style }) {
  const fraction = progress.doneCount / progress.totalCount;
  return <ProgressBar label="Sync progress" progress={fraction} style={style} />;
}
