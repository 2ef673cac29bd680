import { Platform } from 'react-native';

import { ErrorBanner } from '../../components/Banner';
import { useOpenSettingsAction } from '../../hooks/usePermission';
import { getErrorCode } from '../../utils/appError';

export function PairingErrorBanner({ error }: { error: unknown }) {
  // iOS does not report a declined Local Network permission: connections just fail.
  const mayLackPermission =
    Platform.OS === 'ios' && ['timeout', 'unreachable'].includes(getErrorCode(error));
  const settingsAction = useOpenSettingsAction();
  return <ErrorBanner error={error} action={mayLackPermission ? settingsAction : undefined} />;
}
