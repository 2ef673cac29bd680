import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { t } from '../i18n';
import { BRAND_COLORS, LAYOUT, RADII, SPACING } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function BrandBanner() {
  const skyId = useId();
  return (
    <View style={styles.banner}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 350 104"
        preserveAspectRatio="xMinYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={BRAND_COLORS.skyTop} />
            <Stop offset="1" stopColor={BRAND_COLORS.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={350} height={104} fill={`url(#${skyId})`} />
        <Circle cx={232} cy={36} r={36} fill={BRAND_COLORS.sun} opacity={0.28} />
        <Circle cx={232} cy={36} r={21} fill={BRAND_COLORS.sun} />
        <Path
          d="M0 50C30 46 48 24 84 26S130 44 160 40S205 60 244 56S312 34 350 44V104H0Z"
          fill={BRAND_COLORS.farHills}
        />
        <Path
          d="M0 54C40 46 70 56 110 54S180 76 230 80S310 64 350 72V104H0Z"
          fill={BRAND_COLORS.nearHills}
        />
      </Svg>
      <View style={[LAYOUT.tightRow, styles.label]}>
        <Icon name="brush" color="onScrim" />
        <Text variant="heading" color="onScrim" allowFontScaling={false}>
          {t('common.appName')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Yoga would resolve the drawing's percentage size inside any padding of the banner itself.
  label: { padding: SPACING.card },
  banner: {
    height: 100,
    marginTop: 4,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.card,
  },
});
