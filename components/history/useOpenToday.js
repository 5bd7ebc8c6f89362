import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes every stacked screen and selects the Today tab. */
export function useOpenToday() {
  const navigation = useNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Today' });
}
