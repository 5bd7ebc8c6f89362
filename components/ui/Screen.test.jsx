import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from './Screen';
import { Text } from './Text';
import { CompactTitle } from './CompactTitle';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function SettingsScreen({ contentKey }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <Screen header={<CompactTitle title="Settings" />} contentKey={contentKey}>
        <Text>Content</Text>
      </Screen>
    </SafeAreaInsetsContext>
  );
}

const queryCompactTitle = () => screen.queryByText('Settings', { includeHiddenElements: true });

function scrollTo(y) {
  return fireEvent.scroll(screen.getByText('Content'), { nativeEvent: { contentOffset: { y } } });
}

test('the compact title shows once the content has scrolled', async () => {
  await render(<SettingsScreen />);
  await scrollTo(200);
  expect(queryCompactTitle()).not.toBeNull();
});

test('the compact title hides again at the top', async () => {
  await render(<SettingsScreen />);
  await scrollTo(200);
  await scrollTo(0);
  expect(queryCompactTitle()).toBeNull();
});

test('a new contentKey hides the compact title', async () => {
  await render(<SettingsScreen contentKey="first" />);
  await scrollTo(200);
  await screen.rerender(<SettingsScreen contentKey="second" />);
  expect(queryCompactTitle()).toBeNull();
});
