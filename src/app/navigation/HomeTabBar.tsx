import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ServerBlockedBanner } from '../../features/connection/components/ServerBlockedBanner';
import { NewProjectButton } from '../../features/projects/components/NewProjectButton';
import { StorageFailureBanner } from '../../features/sync/components/StorageFailureBanner';
import { makeStyles } from '../../shared/theme/makeStyles';
import { CONTROL_HEIGHT, MIN_TOUCH_TARGET } from '../../shared/theme/tokens';
import { AppWordmark } from '../../shared/ui/AppLogo';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';

/** The header of the home screen, with the underlined tabs below it. */
export function HomeTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedRoute = state.routes[state.index];

  return (
    <View>
      <View style={styles.header}>
        <AppWordmark />
        {selectedRoute.name === 'Projects' && (
          <View style={styles.headerAction}>
            <NewProjectButton />
          </View>
        )}
      </View>
      <View role="tablist" style={styles.tabList}>
        {state.routes.map(route => {
          const { title } = descriptors[route.key].options;
          const isSelected = route === selectedRoute;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'foreground' : 'foregroundSubtle'}
                align="center"
                numberOfLines={1}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <ServerBlockedBanner style={styles.banner} />
      <StorageFailureBanner style={styles.banner} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  header: { minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
  headerAction: { position: 'absolute', right: spacing.xs },
  tabList: {
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  banner: { marginHorizontal: spacing.md, marginTop: spacing.sm },
  selectedTab: { borderColor: colors.primary },
}));
