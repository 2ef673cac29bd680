import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextBox } from '../../components/TextField';
import { t } from '../../i18n';
import { LAYOUT } from '../../theme/theme';
import type { AssetFilter } from '../../utils/assets';

const TYPE_FILTERS = ['all', 'image', 'video'] as const;

export function FilterBar({
  filter,
  onChange,
}: {
  filter: AssetFilter;
  onChange(filter: AssetFilter): void;
}) {
  const isSearching = filter.query !== undefined;
  return (
    <View style={[LAYOUT.gutter, LAYOUT.tightStack, styles.bar]}>
      <View style={LAYOUT.tightRow}>
        <View style={LAYOUT.fill}>
          <SegmentedControl
            options={TYPE_FILTERS.map((value) => ({ value, label: t(`gallery.filters.${value}`) }))}
            selectedValue={filter.mediaType ?? 'all'}
            onSelect={(value) =>
              onChange({ ...filter, mediaType: value === 'all' ? undefined : value })
            }
          />
        </View>
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          background="surfaceMuted"
          accessibilityLabel={t(isSearching ? 'gallery.closeSearch' : 'gallery.search')}
          onPress={() => onChange({ ...filter, query: isSearching ? undefined : '' })}
        />
      </View>
      {isSearching && (
        <TextBox
          autoFocus
          label={t('gallery.search')}
          placeholder={t('gallery.search')}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: 4 },
});
