import { Button } from '../../components/Button';
import { useApp } from '../../hooks/useApp';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { importFromLibrary } from '../../services/imageImport';
import type { Selection } from './useSelection';

export function GalleryActions({
  selection,
  canSelect,
}: {
  selection: Selection;
  canSelect: boolean;
}) {
  const app = useApp();
  const { showToast, showError } = useToast();
  const libraryImport = useAsyncAction(async () => {
    if (await importFromLibrary(app))
      showToast({ tone: 'success', title: t('gallery.importDone') });
  }, showError);

  if (selection.selectedIds) {
    return (
      <>
        <Button
          isCompact
          variant="plain"
          label={t('gallery.selectAll')}
          onPress={selection.selectAll}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('common.done')}
          onPress={selection.endSelection}
        />
      </>
    );
  }
  return (
    <>
      {canSelect && (
        <Button
          isCompact
          variant="plain"
          label={t('gallery.select')}
          onPress={selection.startSelection}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        icon="tray-arrow-down"
        label={t('gallery.import')}
        isBusy={libraryImport.isRunning}
        onPress={libraryImport.run}
      />
    </>
  );
}
