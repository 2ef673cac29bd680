import { type ImageResolution, imageResolutionSchema } from '@nearbrush/protocol';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../components/Section';
import { OptionTiles } from '../../components/Tiles';
import { t } from '../../i18n';
import { LAYOUT, useColors } from '../../theme/theme';
import type { DraftFieldProps } from './DraftForm';

/** Each resolution's label, and the size of its glyph. */
const ASPECTS: Record<ImageResolution, { label: string; width: number; height: number }> = {
  '1024x1024': { label: '1:1', width: 18, height: 18 },
  '1152x864': { label: '4:3', width: 22, height: 16 },
  '864x1152': { label: '3:4', width: 16, height: 22 },
  '1344x768': { label: '16:9', width: 26, height: 15 },
  '768x1344': { label: '9:16', width: 13, height: 23 },
};

export function AspectPicker({ draft, onChange }: DraftFieldProps) {
  const colors = useColors();
  return (
    <Section title={t('create.aspect')}>
      <OptionTiles
        options={imageResolutionSchema.options.map((value) => {
          const { label, width, height } = ASPECTS[value];
          return {
            value,
            label,
            renderGlyph: (color) => (
              <View style={[LAYOUT.center, styles.glyphArea]}>
                <View style={[styles.glyph, { width, height, borderColor: colors[color] }]} />
              </View>
            ),
          };
        })}
        selectedValue={draft.imageResolution}
        onSelect={(imageResolution) => onChange({ imageResolution })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  glyphArea: { height: 25 },
  glyph: { borderWidth: 2, borderRadius: 4 },
});
