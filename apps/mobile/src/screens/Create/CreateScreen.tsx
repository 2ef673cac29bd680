import { jobKindSchema } from '@nearbrush/protocol';
import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { HostTabScreen } from '../../components/HostTabScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsViewportShort } from '../../hooks/useIsViewportShort';
import { useRefreshOnFocus } from '../../hooks/usePolling';
import { t } from '../../i18n';
import type { CreateTabParams } from '../../navigation/routes';
import type { Host } from '../../stores/records';
import { JOB_KIND_ICONS } from '../../theme/symbols';
import { LAYOUT } from '../../theme/theme';
import { DraftForm } from './DraftForm';

const JOB_KINDS = jobKindSchema.options;

const Tab = createBottomTabNavigator<CreateTabParams>();

export function CreateScreen() {
  return (
    <HostTabScreen title={t('common.tabs.Create')} offlineHint={t('create.offlineHint')}>
      {(host) => <CreateTabs host={host} />}
    </HostTabScreen>
  );
}

function CreateTabs({ host }: { host: Host }) {
  useRefreshOnFocus(host.id);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: 'top', sceneStyle: LAYOUT.transparent }}
      tabBar={(props) => <KindTabBar {...props} />}
    >
      {JOB_KINDS.map((kind) => (
        <Tab.Screen key={kind} name={kind}>
          {() => <DraftForm host={host} kind={kind} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function KindTabBar({ state, navigation }: BottomTabBarProps) {
  if (useIsViewportShort()) return null;
  return (
    <View style={LAYOUT.listContent}>
      <SegmentedControl
        options={JOB_KINDS.map((kind) => ({
          value: kind,
          label: t(`create.tabs.${kind}`),
          icon: JOB_KIND_ICONS[kind],
        }))}
        selectedValue={JOB_KINDS[state.index]}
        onSelect={(kind) => navigation.navigate(kind)}
      />
    </View>
  );
}
