import type { Hardware, JobKind } from '@nearbrush/protocol';

import type { IconName } from '../components/Icon';
import type { ConnectionState } from '../stores/stores';
import type { Tone } from './theme';

export const JOB_KIND_ICONS: Record<JobKind, IconName> = {
  t2i: 'format-text',
  edit: 'image-edit-outline',
  i2v: 'movie-open-outline',
  upscale: 'arrow-expand-all',
};

export const OS_ICONS: Record<Hardware['os'], IconName> = {
  windows: 'microsoft-windows',
  mac: 'apple',
  linux: 'linux',
};

export const CONNECTION_TONES: Record<ConnectionState, Tone> = {
  connecting: 'neutral',
  online: 'success',
  offline: 'danger',
  unauthorized: 'danger',
  certificate_mismatch: 'danger',
};
