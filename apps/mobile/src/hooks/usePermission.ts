import { useCallback, useEffect, useState } from 'react';

import type { PermissionName } from '../device/types';
import { t } from '../i18n';
import { useApp } from './useApp';
import { useSession } from './useStores';

/** `isGranted` is undefined until known, and follows changes made in the system settings. */
export function usePermission(name: PermissionName) {
  const { permissions } = useApp().device;
  const isForeground = useSession((session) => session.isForeground);
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    if (isForeground) void permissions.hasPermission(name).then(setIsGranted);
  }, [permissions, name, isForeground]);

  const requestPermission = useCallback(async () => {
    const isNowGranted = await permissions.requestPermission(name);
    setIsGranted(isNowGranted);
    return isNowGranted;
  }, [permissions, name]);

  return { isGranted, requestPermission };
}

export function useOpenSettingsAction() {
  const { permissions } = useApp().device;
  return { label: t('common.openSettings'), onPress: () => permissions.openSystemSettings() };
}
