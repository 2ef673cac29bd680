import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { MAX_FIXED_FONT_SCALE } from '../../theme/theme';

interface StepperRowProps {
  title: string;
  subtitle?: string;
  value: number;
  minimum: number;
  maximum: number;
  formatValue(value: number): string;
  onChange(value: number): void;
}

export function StepperRow({
  title,
  subtitle,
  value,
  minimum,
  maximum,
  formatValue,
  onChange,
}: StepperRowProps) {
  function changeValue(nextValue: number) {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            color="primary"
            background="primarySoft"
            accessibilityLabel={t('common.decrease', { label: title })}
            isDisabled={value <= minimum}
            onPress={() => changeValue(value - 1)}
          />
          <Text
            variant="heading"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.value}
          >
            {formatValue(value)}
          </Text>
          <IconButton
            icon="plus"
            color="primary"
            background="primarySoft"
            accessibilityLabel={t('common.increase', { label: title })}
            isDisabled={value >= maximum}
            onPress={() => changeValue(value + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 42 },
});
