import { countCodePoints, LIMITS } from '@nearbrush/protocol';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../../components/Button';
import { useCardStyle } from '../../components/Card';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { LAYOUT, SIZES, SPACING, TYPOGRAPHY, useColors } from '../../theme/theme';
import type { DraftFieldProps } from './DraftForm';
import { ImageSlot } from './ImageSlots';

export function PromptCard(props: DraftFieldProps) {
  return (
    <View style={[useCardStyle(), styles.card]}>
      {props.draft.id === 'i2v' && (
        <View style={styles.source}>
          <ImageSlot {...props} field="sourceAssetId" isCompact />
        </View>
      )}
      <PromptInput {...props} />
    </View>
  );
}

/** The input has no `maxLength`, which would cut pasted text and count UTF-16 code units. */
function PromptInput({ draft, onChange }: DraftFieldProps) {
  const colors = useColors();
  const length = countCodePoints(draft.prompt);
  const maxLength = LIMITS.maxPromptCodePoints;
  return (
    <View style={LAYOUT.fill}>
      <TextInput
        multiline
        aria-label={t('create.prompt')}
        value={draft.prompt}
        onChangeText={(prompt) => onChange({ prompt })}
        placeholder={draft.id === 'upscale' ? undefined : t(`create.placeholders.${draft.id}`)}
        placeholderTextColor={colors.textMuted}
        autoComplete="off"
        style={[
          TYPOGRAPHY.input,
          styles.input,
          draft.id === 't2i' && styles.tallInput,
          { color: colors.text },
        ]}
      />
      <Text
        variant="smallRegular"
        color={length > maxLength ? 'danger' : 'textMuted'}
        align="right"
        style={styles.counter}
      >
        {t('create.promptLength', { length, maxLength })}
      </Text>
      {length > 0 && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            color="textMuted"
            accessibilityLabel={t('create.clearPrompt')}
            onPress={() => onChange({ prompt: '', maskKeyword: undefined })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  source: { padding: SPACING.card, paddingRight: 0 },
  input: {
    flexGrow: 1,
    minHeight: 66,
    maxHeight: 190,
    lineHeight: 23,
    verticalAlign: 'top',
    paddingTop: SPACING.card,
    paddingBottom: 0,
    paddingLeft: SPACING.card,
    paddingRight: SIZES.touchTarget,
  },
  tallInput: { minHeight: 96 },
  counter: { paddingHorizontal: SPACING.card, paddingBottom: 10 },
  clearButton: { position: 'absolute', top: 3, right: 2 },
});
