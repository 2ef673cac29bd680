import { LIMITS, MEGABYTE } from '@nearbrush/protocol';
import { createInstance } from 'i18next';

import assetDetail from './en/assetDetail.json';
import common from './en/common.json';
import create from './en/create.json';
import errors from './en/errors.json';
import exportScreen from './en/export.json';
import gallery from './en/gallery.json';
import host from './en/host.json';
import notifications from './en/notifications.json';
import pairing from './en/pairing.json';
import privacy from './en/privacy.json';
import queue from './en/queue.json';
import settings from './en/settings.json';
import units from './en/units.json';

const translation = {
  assetDetail,
  common,
  create,
  errors,
  export: exportScreen,
  gallery,
  host,
  notifications,
  pairing,
  privacy,
  queue,
  settings,
  units,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

// With inline resources, initialization is synchronous. React renders values as text, not markup.
void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  interpolation: {
    escapeValue: false,
    defaultVariables: {
      ...LIMITS,
      maxImportMb: LIMITS.maxImportBytes / MEGABYTE,
      maxUploadMb: LIMITS.maxUploadBytes / MEGABYTE,
    },
  },
});

/** The language is fixed at launch, so components and services call this directly. */
export const { t } = i18n;
