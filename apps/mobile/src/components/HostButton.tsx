import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useConnectionState } from '../hooks/useStores';
import { t } from '../i18n';
import type { Host } from '../stores/records';
import { CONNECTION_TONES } from '../theme/symbols';
import { LAYOUT, MAX_FIXED_FONT_SCALE, RADII, SPACING, TONES, useColors } from '../theme/theme';
import { useCardStyle } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The header button that shows the connection state and opens Host Status. */
export function HostButton({ host }: { host: Host }) {
  const navigation = useNavigation();
  const state = useConnectionState(host.id);
  const indicatorColor = useColors()[TONES[CONNECTION_TONES[state]].foreground];
  return (
    <Touchable
      aria-label={t('host.open', { name: host.name, state: t(`host.states.${state}`) })}
      onPress={() => navigation.navigate('HostStatus', { hostId: host.id })}
      style={[useCardStyle(), LAYOUT.tightRow, styles.button]}
    >
      <View style={[styles.indicator, { backgroundColor: indicatorColor }]} />
      <Text
        variant="captionStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={LAYOUT.shrink}
      >
        {host.name}
      </Text>
      <Icon name="chevron-right" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '58%',
    borderRadius: RADII.pill,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.small,
  },
  indicator: { width: 8, height: 8, borderRadius: RADII.pill },
});
