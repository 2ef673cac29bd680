import { PIN_LENGTH } from '@nearbrush/protocol';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { LAYOUT, MAX_FIXED_FONT_SCALE, RADII, useColors } from '../../theme/theme';

interface PinInputProps {
  pin: string;
  isRejected: boolean;
  onChange(pin: string): void;
}

/** Six boxes under one transparent input, so that paste, delete and screen readers work as usual. */
export function PinInput({ pin, isRejected, onChange }: PinInputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex = isFocused ? Math.min(pin.length, PIN_LENGTH - 1) : undefined;

  function getBorderColor(index: number) {
    if (isRejected) return colors.danger;
    return index === focusedIndex ? colors.primary : colors.border;
  }

  return (
    <Section title={t('pairing.pin')}>
      <View aria-hidden style={LAYOUT.columns}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              LAYOUT.fill,
              LAYOUT.center,
              styles.box,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {pin[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('pairing.pin')}
        value={pin}
        onChangeText={(text) =>
          onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, PIN_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="off"
        caretHidden
        selectTextOnFocus={isRejected}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  box: { height: 58, borderWidth: 1, borderRadius: RADII.input },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
});
