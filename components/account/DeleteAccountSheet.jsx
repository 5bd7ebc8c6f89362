import { useState } from 'react';

import { useActions } from '../../context/StoreContext';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';
import { RequestNotice } from './RequestNotice';
import { useCloudRequest } from './useCloudRequest';

export function DeleteAccountSheet({ email, onClose }) {
  const actions = useActions();
  const request = useCloudRequest();
  const [shouldWipe, setShouldWipe] = useState(false);
  const [openStore] = useAsyncAction(
    actions.openSubscriptionManagement,
    'Couldn’t open the store.',
  );
  const [wipeDevice] = useAsyncAction(
    actions.wipeDevice,
    'Account deleted, but this phone’s log couldn’t be erased.',
  );

  async function deleteAccount() {
    await actions.deleteAccount();
    if (!shouldWipe) showToast('Account deleted. Your log is still on this phone.');
    else if (await wipeDevice()) showToast('Account deleted and this phone’s log erased');
    onClose();
  }

  return (
    <Sheet
      title="Delete your account?"
      footer={
        <>
          <RequestNotice request={request} />
          <Button
            label={shouldWipe ? 'Delete and wipe device' : 'Delete account'}
            variant="danger"
            isLoading={request.isPending}
            onPress={() => request.submit(deleteAccount)}
          />
          {!request.isPending && <Button label="Cancel" variant="secondary" onPress={onClose} />}
        </>
      }
    >
      <Text color="muted">
        This removes {email} and its cloud backup for good. It can’t be undone.
      </Text>
      <ListGroup variant="inset">
        <SwitchRow
          title="Also wipe this device"
          subtitle="If this is off, your log stays on this phone."
          value={shouldWipe}
          disabled={request.isPending}
          onChange={setShouldWipe}
        />
      </ListGroup>
      <Notice
        tone="warning"
        message="This doesn’t cancel a subscription. The store keeps billing you until you cancel it there."
        actionLabel="Manage subscription"
        onAction={() => openStore()}
      />
    </Sheet>
  );
}
