import { useOverlay } from '../../context/OverlayContext';
import { usePremiumGate } from '../premium/usePremiumGate';
import { ExportSheet } from './ExportSheet';

/** Returns `openExport({ workoutId })`, which exports that workout or, without an id, all of them. */
export function useExport() {
  const { openSheet } = useOverlay();
  const requirePremium = usePremiumGate();
  return ({ workoutId } = {}) =>
    requirePremium('export', () => openSheet(ExportSheet, { workoutId }));
}
