import { useMemo } from 'react';
import { View } from 'react-native';

import { AssetGrid } from '../../components/AssetGrid';
import { ErrorBanner } from '../../components/Banner';
import { Button, ButtonRow } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Screen, ScreenContent } from '../../components/Screen';
import { useApp } from '../../hooks/useApp';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import { useRecords, useSession } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { importFromLibrary } from '../../services/imageImport';
import type { Asset } from '../../stores/records';
import { LAYOUT } from '../../theme/theme';
import { filterAssets } from '../../utils/assets';

export function SourcePickerScreen({ navigation, route }: ScreenProps<'SourcePicker'>) {
  const { kind, field } = route.params;
  const app = useApp();
  const { openDraft } = useOpenDraft();
  const isLibraryLoaded = useSession((session) => session.isLibraryLoaded);
  const assets = useRecords(app.stores.assets);
  const images = useMemo(() => filterAssets(assets, { mediaType: 'image' }), [assets]);
  const libraryImport = useAsyncAction(async () => selectAsset(await importFromLibrary(app)));

  function selectAsset(asset: Asset | undefined) {
    if (asset) openDraft(kind, { [field]: asset.id });
  }

  async function openCamera() {
    // The Camera screen explains a declined permission.
    await app.device.permissions.requestPermission('camera');
    navigation.navigate('Camera', route.params);
  }

  return (
    <Screen title={t(`create.slots.${field}.title`)}>
      <View style={[LAYOUT.gutter, LAYOUT.stack]}>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="image-outline"
            label={t('create.picker.library')}
            isBusy={libraryImport.isRunning}
            onPress={libraryImport.run}
          />
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t('create.picker.camera')}
            onPress={openCamera}
          />
        </ButtonRow>
        <ErrorBanner error={libraryImport.error} />
      </View>
      {images.length > 0 ? (
        <AssetGrid assets={images} onPress={selectAsset} />
      ) : (
        <ScreenContent>
          {!isLibraryLoaded && <LoadingState />}
          {isLibraryLoaded && (
            <EmptyState
              icon="image-multiple-outline"
              title={t('create.picker.empty')}
              detail={t('create.picker.emptyDetail')}
            />
          )}
        </ScreenContent>
      )}
    </Screen>
  );
}
