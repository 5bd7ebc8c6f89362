import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '../../components/navigation/TabBar';
import { HistoryScreen } from '../tabs/HistoryScreen';
import { ProgressScreen } from '../tabs/ProgressScreen';
import { TodayScreen } from '../tabs/TodayScreen';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
    </Tab.Navigator>
  );
}
