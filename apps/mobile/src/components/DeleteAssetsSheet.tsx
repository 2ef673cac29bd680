import { useApp } from '../hooks/useApp';
import { useToast } from '../hooks/useToast';
import { t } from '../i18n';
import { deleteAssets } from '../services/deletion';
import { ConfirmSheet } from './Sheet';

interface DeleteAssetsSheetProps {
  assetIds: string[];
  /** Called in the same render in which the assets leave the store. */
  onDelete(): void;
  onClose(): void;
}

export function DeleteAssetsSheet({ assetIds, onDelete, onClose }: DeleteAssetsSheetProps) {
  const app = useApp();
  const { showError } = useToast();

  function confirmDeletion() {
    onClose();
    onDelete();
    return deleteAssets(app, assetIds).catch(showError);
  }

  return (
    <ConfirmSheet
      title={t('common.deleteSheet.title', { count: assetIds.length })}
      message={t('common.deleteSheet.message', { count: assetIds.length })}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
