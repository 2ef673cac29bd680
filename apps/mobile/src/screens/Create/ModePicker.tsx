import {
  getResultMediaType,
  type JobKind,
  type Mode,
  MODES,
  VIDEO_MODE_SETTINGS,
} from '@nearbrush/protocol';

import { Section } from '../../components/Section';
import { Caption } from '../../components/Text';
import { OptionTiles } from '../../components/Tiles';
import { t } from '../../i18n';
import type { Host } from '../../stores/records';
import { getDraftMode } from '../../utils/draftSettings';
import { findAverageDurationSec, findMissingModel } from '../../utils/hostModels';
import { formatDuration, formatGigabytes } from '../../utils/format';
import { describeModeRestriction } from '../../utils/modeRestriction';
import type { DraftFieldProps } from './DraftForm';

export function ModePicker({ host, draft, onChange }: DraftFieldProps) {
  const restrictions = MODES.map((mode) =>
    describeModeRestriction(host, getResultMediaType(draft.id), mode),
  );
  return (
    <Section title={t('create.mode')}>
      <OptionTiles
        options={MODES.map((mode, index) => ({
          value: mode,
          label: t(`common.modes.${mode}`),
          caption: restrictions[index]
            ? t('create.unavailable')
            : getModeCaption(host, draft.id, mode),
          isDisabled: restrictions[index] !== undefined,
        }))}
        selectedValue={getDraftMode(draft, host)}
        // Ultra Speed returns to its suggested resolution.
        onSelect={(mode) =>
          onChange({ mode, ...(mode === 'ultra' && { videoResolution: undefined }) })
        }
      />
      {restrictions.some(Boolean) && (
        <Caption>{[...new Set(restrictions)].filter(Boolean).join('\n')}</Caption>
      )}
    </Section>
  );
}

function getModeCaption(host: Host, kind: JobKind, mode: Mode): string {
  if (kind === 'i2v') return t('create.videoMode', VIDEO_MODE_SETTINGS[mode]);

  const missingModel = findMissingModel(host, kind, mode);
  if (missingModel?.sizeGb)
    return t('create.download', { size: formatGigabytes(missingModel.sizeGb) });
  if (missingModel) return t('create.downloadUnknown');

  const durationSec = findAverageDurationSec(host, kind, mode);
  return durationSec === undefined
    ? t(`create.modeHints.${mode}`)
    : t('create.aboutDuration', { duration: formatDuration(durationSec) });
}
