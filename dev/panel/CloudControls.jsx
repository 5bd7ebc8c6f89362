import { useEffect, useState } from 'react';

import { normalizeEmail } from '../../domain/sync/credentials';
import { fetchAuthMails } from '../cloud/fetchAuthMails';
import { fetchSignInCode } from '../cloud/fetchSignInCode';
import { TEST_LOGINS } from '../cloud/testLogins';
import { PanelButton, PanelInput, PanelRow, PanelSection, PanelText } from './PanelParts';

async function describeInbox(email) {
  const [code, mails] = await Promise.all([fetchSignInCode(email), fetchAuthMails(email)]);
  const links = mails.map(({ requestType, oobLink }) => `${requestType}: ${oobLink}`);
  return [code ? `Last mailed code: ${code}` : 'No code was mailed.', ...links].join('\n\n');
}

export function CloudControls({ services: { cloud } }) {
  const [user, setUser] = useState(null);
  const [email, setEmail] = useState(TEST_LOGINS.subscriber.email);
  const [output, setOutput] = useState('');

  useEffect(() => cloud?.subscribeToUser(setUser), [cloud]);

  async function runTask(task) {
    try {
      setOutput(await task());
    } catch (error) {
      setOutput(`${error.message} (Are the emulators running?)`);
    }
  }

  const signIn = (login) =>
    runTask(() => cloud.signInWithPassword(login.email, login.password).then(() => ''));
  const showInbox = () => runTask(() => describeInbox(normalizeEmail(email)));

  if (!cloud) return null;
  return (
    <PanelSection title="Firebase emulators">
      <PanelRow>
        {Object.values(TEST_LOGINS).map((login) => (
          <PanelButton
            key={login.email}
            label={login.email}
            isSelected={user?.email === login.email}
            onPress={() => signIn(login)}
          />
        ))}
      </PanelRow>
      <PanelText>Press a test login to use it. Password: {TEST_LOGINS.free.password}</PanelText>
      <PanelRow>
        <PanelInput
          label="Inbox address"
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={showInbox}
        />
        <PanelButton label="Open inbox" onPress={showInbox} />
      </PanelRow>
      {Boolean(output) && <PanelText>{output}</PanelText>}
    </PanelSection>
  );
}
