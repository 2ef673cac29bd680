import { useRef, useState } from 'react';

import { ErrorBanner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { CameraFrame } from '../../components/CameraFrame';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import type { PhotoCameraHandle } from '../../device/types';
import { useApp } from '../../hooks/useApp';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import { useOpenSettingsAction, usePermission } from '../../hooks/usePermission';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { importImage } from '../../services/imageImport';

export function CameraScreen({ route }: ScreenProps<'Camera'>) {
  const { kind, field } = route.params;
  const app = useApp();
  const { PhotoCamera } = app.device;
  const { openDraft } = useOpenDraft();
  const { isGranted } = usePermission('camera');
  const settingsAction = useOpenSettingsAction();
  const isActive = useIsScreenActive();
  const camera = useRef<PhotoCameraHandle>(null);
  const [isFrontCamera, setIsFrontCamera] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);

  const capture = useAsyncAction(async () => {
    const photo = await camera.current?.capturePhoto();
    if (photo) openDraft(kind, { [field]: (await importImage(app, photo)).id });
  });

  if (isGranted === false || isUnavailable) {
    const problem = isUnavailable ? 'unavailable' : 'declined';
    return (
      <Screen title={t('create.camera.title')}>
        <ScreenContent>
          <EmptyState
            icon="camera-off-outline"
            title={t(`create.camera.${problem}.title`)}
            detail={t(`create.camera.${problem}.detail`)}
            action={isUnavailable ? undefined : settingsAction}
          />
        </ScreenContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('create.camera.title')}
      headerRight={
        <IconButton
          icon="camera-flip-outline"
          accessibilityLabel={t('create.camera.flip')}
          onPress={() => setIsFrontCamera(!isFrontCamera)}
        />
      }
    >
      <CameraFrame>
        {isGranted && (
          <PhotoCamera
            ref={camera}
            isActive={isActive}
            position={isFrontCamera ? 'front' : 'back'}
            onError={() => setIsUnavailable(true)}
          />
        )}
      </CameraFrame>
      <ScreenFooter>
        <ErrorBanner error={capture.error} />
        <Button
          icon="camera"
          label={t('create.camera.capture')}
          isBusy={capture.isRunning}
          onPress={capture.run}
        />
      </ScreenFooter>
    </Screen>
  );
}
