import { useServices } from '../../context/ServicesContext';
import { findInvalidFields } from '../../domain/training/setValidation';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Returns the props of a Save button that calls `onSaved` only after `saveDraft` has resolved. */
export function useSaveDraft(draft, saveDraft, onSaved) {
  const { haptics } = useServices();
  const [saveAndClose, isLoading] = useAsyncAction(async () => {
    await saveDraft();
    haptics.playSuccess();
    onSaved();
  });
  return { onPress: saveAndClose, isLoading, disabled: findInvalidFields(draft).length > 0 };
}
