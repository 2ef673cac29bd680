import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, ButtonRow } from '../../components/Button';
import { DeleteAssetsSheet } from '../../components/DeleteAssetsSheet';
import { ScreenFooter } from '../../components/Screen';
import { Caption } from '../../components/Text';
import { t } from '../../i18n';
import type { Selection } from './useSelection';

export function SelectionFooter({ selection }: { selection: Selection }) {
  const navigation = useNavigation();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const assetIds = selection.visibleSelectedIds;
  const isEmpty = assetIds.length === 0;
  return (
    <ScreenFooter>
      <Caption align="center">
        {t('gallery.selectedCount', { selectedCount: assetIds.length })}
      </Caption>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="export-variant"
          label={t('common.export')}
          isDisabled={isEmpty}
          onPress={() => navigation.navigate('Export', { assetIds })}
        />
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('common.delete')}
          isDisabled={isEmpty}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </ButtonRow>
      {isDeleteSheetOpen && (
        <DeleteAssetsSheet
          assetIds={assetIds}
          onDelete={selection.endSelection}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </ScreenFooter>
  );
}
