import { createExportActions } from './createExportActions';
import { createImportFlow } from './createImportFlow';
import { INITIAL_IMPORT_STATE } from './transferSelectors';

export function createTransferSlice(context) {
  const importFlow = createImportFlow(context);

  function start() {
    importFlow.loadReceipt();
    try {
      context.services.files.clearExports();
    } catch {
      // The system also empties the cache directory, and the next export tries again.
    }
  }

  return {
    initialState: { importFlow: INITIAL_IMPORT_STATE, importReceipt: null },
    actions: { ...importFlow.actions, ...createExportActions(context) },
    start,
  };
}
