import { useEffect } from 'react';

import { useOverlay } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectAccountNotice } from '../../store/account/accountSelectors';
import { selectSyncStatus } from '../../store/sync/syncSelectors';
import { showErrorToast } from '../ui/toast';
import { OwnershipSheet } from './OwnershipSheet';

const PASSWORD_REPLACED_DIALOG = {
  icon: 'key',
  title: 'Your old password was removed',
  message:
    'This address wasn’t verified yet, so we also signed out its other devices. Sign in with a code from now on, or reset your password.',
  cancelLabel: 'OK',
};

const selectNeedsChoice = (state) => selectSyncStatus(state) === 'needsChoice';

/** Shows the account's questions and notices over whichever screen is open. */
export function AccountHost() {
  const actions = useActions();
  const { openSheet, closeSheet, showDialog } = useOverlay();
  const notice = useAppState(selectAccountNotice);
  const needsChoice = useAppState(selectNeedsChoice);

  useEffect(() => {
    if (!needsChoice) return undefined;
    openSheet(OwnershipSheet);
    return () => closeSheet(OwnershipSheet);
  }, [needsChoice, openSheet, closeSheet]);

  useEffect(() => {
    if (!notice) return;
    if (notice === 'passwordReplaced') showDialog(PASSWORD_REPLACED_DIALOG);
    else showErrorToast('You were signed out. Sign in again to keep syncing.');
    actions.dismissAccountNotice();
  }, [notice, showDialog, actions]);

  return null;
}
