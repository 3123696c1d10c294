import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProjectsScreen } from '../../features/projects/screens/ProjectsScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import { Screen } from '../../shared/ui/Screen';
import { HomeTabBar } from './HomeTabBar';

const Tabs = createBottomTabNavigator<{ Projects: undefined; Settings: undefined }>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <HomeTabBar {...props} />;
}

/** Each tab pads its own scrolling content for the bottom inset. */
export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen edges={['top', 'left', 'right']}>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        <Tabs.Screen
          name="Projects"
          component={ProjectsScreen}
          options={{ title: t('tabs.projects') }}
        />
        <Tabs.Screen
          name="Settings"
          component={SettingsScreen}
          options={{ title: t('tabs.settings') }}
        />
      </Tabs.Navigator>
    </Screen>
  );
}
