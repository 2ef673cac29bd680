import { getModeRestriction, type MediaType, type Mode } from '@nearbrush/protocol';

import { t } from '../i18n';
import type { Host } from '../stores/records';

/** Says why `host` cannot run the mode, or returns undefined when it can. */
export function describeModeRestriction(
  host: Host,
  mediaType: MediaType,
  mode: Mode,
): string | undefined {
  const restriction = getModeRestriction(host, mediaType, mode);
  // The video modes share one model and one threshold, so their reason is the same.
  const subject = mediaType === 'video' ? t('host.mediaTypes.video') : t(`common.modes.${mode}`);
  return (
    restriction &&
    t(`host.restrictions.${restriction.reason}`, { replace: { ...restriction, subject } })
  );
}
