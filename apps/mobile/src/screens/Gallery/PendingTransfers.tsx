import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useRecords } from '../../hooks/useStores';
import { t } from '../../i18n';
import { listMissingFiles } from '../../services/download';
import { LAYOUT, SPACING } from '../../theme/theme';
import { joinCaption } from '../../utils/format';

const COUNT_INTERVAL_MS = 1000;

/** Counts the downloads and deletions that are waiting for a host. */
export function PendingTransfers() {
  const app = useApp();
  const hosts = useRecords(app.stores.hosts);
  const assets = useRecords(app.stores.assets);
  const tombstones = useRecords(app.stores.tombstones);
  const [downloadCount, setDownloadCount] = useState(0);

  // Counting scans the whole gallery, so it follows a timer and not each download.
  useEffect(() => {
    const timer = setInterval(countDownloads, COUNT_INTERVAL_MS);
    function countDownloads() {
      const assetIds = new Set(listMissingFiles(app, assets, hosts).map(({ asset }) => asset.id));
      setDownloadCount(assetIds.size);
      if (assetIds.size === 0) clearInterval(timer);
    }
    return () => clearInterval(timer);
  }, [app, assets, hosts]);

  const text = joinCaption(
    downloadCount > 0 && t('gallery.downloadsWaiting', { count: downloadCount }),
    ...hosts.map(({ id, name }) => {
      const count = tombstones.filter(({ pendingHostIds }) => pendingHostIds.includes(id)).length;
      return count > 0 && t('gallery.deletionsWaiting', { count, name });
    }),
  );
  return text ? (
    <Caption align="center" style={[LAYOUT.gutter, styles.text]}>
      {text}
    </Caption>
  ) : null;
}

const styles = StyleSheet.create({
  text: { paddingVertical: SPACING.small },
});
