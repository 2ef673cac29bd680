import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { IconTile } from '../../components/Icon';
import { LinkRow } from '../../components/Row';
import { ConfirmSheet } from '../../components/Sheet';
import { useApp } from '../../hooks/useApp';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { clearLocalCache, listCachedAssets, sumSizeBytes } from '../../services/cache';
import { waitUntilLibraryLoaded } from '../../services/lifecycle';
import { formatBytes } from '../../utils/format';

export function CacheRow() {
  const app = useApp();
  const { showToast } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [cachedBytes, setCachedBytes] = useState(0);
  // Summing the whole gallery after each download would be slow, so it happens on focus.
  const measureCache = useCallback(() => {
    void waitUntilLibraryLoaded(app).then(() =>
      setCachedBytes(sumSizeBytes(listCachedAssets(app))),
    );
  }, [app]);
  useFocusEffect(measureCache);

  async function clearCache() {
    const { freedBytes, unreachableHosts } = await clearLocalCache(app);
    const names = unreachableHosts.map((host) => host.name).join(', ');
    measureCache();
    setIsSheetOpen(false);
    showToast({
      tone: names ? 'danger' : 'success',
      title: t('settings.cache.freed', { size: formatBytes(freedBytes) }),
      detail: names && t('settings.cache.skipped', { names }),
    });
  }

  return (
    <>
      <LinkRow
        leading={<IconTile name="broom" />}
        title={t('settings.cache.title')}
        subtitle={t('settings.cache.hint', { size: formatBytes(cachedBytes) })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('settings.cache.title')}
          message={t('settings.cache.message')}
          confirmLabel={t('settings.cache.confirm')}
          onConfirm={clearCache}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
