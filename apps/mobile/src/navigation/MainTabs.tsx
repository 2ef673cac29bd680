import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useCardStyle } from '../components/Card';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { TAB_ROLE, Touchable } from '../components/Touchable';
import { useApp } from '../hooks/useApp';
import { useActiveHost } from '../hooks/useStores';
import { t } from '../i18n';
import { CreateScreen } from '../screens/Create/CreateScreen';
import { GalleryScreen } from '../screens/Gallery/GalleryScreen';
import { QueueScreen } from '../screens/Queue/QueueScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { listUnfinishedJobs } from '../stores/jobs';
import { LAYOUT, MAX_FIXED_FONT_SCALE, RADII, SPACING, useColors } from '../theme/theme';
import type { MainTabParams } from './routes';

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<keyof MainTabParams, IconName> = {
  Create: 'creation',
  Queue: 'tray-full',
  Gallery: 'image-multiple-outline',
  Settings: 'cog-outline',
};

const Tab = createBottomTabNavigator<MainTabParams>();

export function MainTabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Create" component={CreateScreen} />
      <Tab.Screen name="Queue" component={QueueScreen} />
      <Tab.Screen name="Gallery" component={GalleryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const paddingBottom = Math.max(insets.bottom, SPACING.small);
  return (
    <View style={{ paddingBottom, backgroundColor: useColors().backgroundEnd }}>
      <View role="tablist" style={[useCardStyle(), styles.bar]}>
        {(state.routeNames as (keyof MainTabParams)[]).map((name, index) => {
          const color = index === state.index ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={index === state.index}
              onPress={() => navigation.navigate(name)}
              style={[LAYOUT.fill, LAYOUT.center, styles.tab]}
            >
              <Icon name={TAB_ICONS[name]} size={24} color={color} />
              <Text variant="small" color={color} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                {t(`common.tabs.${name}`)}
              </Text>
              {name === 'Queue' && <UnfinishedJobBadge />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function UnfinishedJobBadge() {
  const { stores } = useApp();
  const hostId = useActiveHost()?.id;
  const jobCount = useStore(stores.jobs, () => listUnfinishedJobs(stores, hostId).length);
  const backgroundColor = useColors().primary;
  if (jobCount === 0) return null;
  return (
    <View style={[LAYOUT.center, styles.badge, { backgroundColor }]}>
      <Text variant="smallStrong" color="onPrimary" allowFontScaling={false}>
        {jobCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : jobCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginHorizontal: 16, borderRadius: RADII.tabBar },
  tab: { gap: 1, paddingVertical: 10 },
  badge: {
    position: 'absolute',
    top: 5,
    left: '55%',
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
  },
});
