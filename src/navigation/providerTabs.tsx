import { OwnActivitiesScreen } from '../screens/business/activities/OwnActivitiesScreen';
import { DashboardScreen } from '../screens/business/dashboard/DashboardScreen';
import { BusinessProfileScreen } from '../screens/business/profile/BusinessProfileScreen';
import { messagesTab } from './messageScreens';
import { createTabOptions, Tab } from './Tab';

export const providerTabs = (
  <Tab.Group>
    <Tab.Screen
      name="Dashboard"
      component={DashboardScreen}
      options={createTabOptions('view-dashboard', 'view-dashboard-outline')}
    />
    <Tab.Screen
      name="Activities"
      component={OwnActivitiesScreen}
      options={createTabOptions('calendar-month', 'calendar-month-outline')}
    />
    {messagesTab}
    <Tab.Screen
      name="BusinessProfile"
      component={BusinessProfileScreen}
      options={{
        title: 'Profile',
        ...createTabOptions('account-circle', 'account-circle-outline'),
      }}
    />
  </Tab.Group>
);
