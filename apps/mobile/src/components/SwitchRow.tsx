import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII, useColors } from '../theme/theme';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

/** The whole row is the switch, which makes it one large target with one label. */
export function SwitchRow({
  value,
  onChange,
  ...props
}: RowProps & { value: boolean; onChange(value: boolean): void }) {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Row
        {...props}
        trailing={
          <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.border }]}>
            <Animated.View
              style={[
                styles.thumb,
                { backgroundColor: value ? colors.onPrimary : colors.onScrim },
                thumbStyle,
              ]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: RADII.pill },
  thumb: { width: 27, height: 27, borderRadius: RADII.pill },
});
