import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { ActivityIndicator, View } from 'react-native';

import { t } from '../i18n';
import { type ColorName, LAYOUT, type Tone, TONES, useColors } from '../theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
}

export function Icon({ name, size = 22, color = 'text' }: IconProps & { color?: ColorName }) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

export function IconTile({ name, size = 40, tone = 'primary' }: IconProps & { tone?: Tone }) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View
      style={[
        LAYOUT.center,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={name} size={Math.max(22, size * 0.46)} color={foreground} />
    </View>
  );
}

export function Spinner({ color = 'primary' }: { color?: ColorName }) {
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors()[color]} />;
}
