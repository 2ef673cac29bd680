import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Caption } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useRecords } from '../../hooks/useStores';
import { t } from '../../i18n';
import { listMissingFiles } from '../../services/download';
import { hasFile } from '../../services/mediaFiles';
import { LAYOUT, SPACING } from '../../theme/theme';
import { joinCaption } from '../../utils/format';

/** Counts the downloads and deletions that are waiting for a host. */
export function PendingTransfers() {
  const app = useApp();
  const hosts = useRecords(app.stores.hosts);
  const assets = useRecords(app.stores.assets);
  const tombstones = useRecords(app.stores.tombstones);

  const missingOriginals = useMemo(
    () =>
      listMissingFiles(app, assets, hosts).filter(
        ({ asset, localUri }) => localUri === asset.localUri,
      ),
    [app, assets, hosts],
  );
  const downloadCount = useStore(
    app.stores.files,
    () => missingOriginals.filter(({ localUri }) => !hasFile(app, localUri)).length,
  );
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
