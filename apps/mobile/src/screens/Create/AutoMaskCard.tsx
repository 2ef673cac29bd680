import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { SPACING } from '../../theme/theme';
import { getDraftMaskKeyword } from '../../utils/draftSettings';
import type { DraftFieldProps } from './DraftForm';

export function AutoMaskCard({ draft, onChange }: DraftFieldProps) {
  return (
    <ListCard>
      <SwitchRow
        leading={<IconTile name="auto-fix" />}
        title={t('create.autoMask')}
        subtitle={t('create.autoMaskHint')}
        value={draft.autoMask}
        onChange={(autoMask) => onChange({ autoMask })}
      />
      {draft.autoMask && (
        <View style={styles.field}>
          <TextField
            label={t('create.maskKeyword')}
            placeholder={t('create.maskKeywordPlaceholder')}
            value={getDraftMaskKeyword(draft)}
            onChangeText={(maskKeyword) => onChange({ maskKeyword })}
            autoCapitalize="none"
            enterKeyHint="done"
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: 6, paddingBottom: SPACING.card },
});
