import { t } from '../../i18n';
import type { Job } from '../../stores/records';
import { formatDuration, formatPromptTitle, joinCaption } from '../../utils/format';

export function getJobTitle({ kind, settings }: Job): string {
  return kind === 'upscale'
    ? t('queue.upscaleTo', { size: settings.resolution.replace('x', ' × ') })
    : formatPromptTitle(settings.prompt);
}

/** The job's kind and mode, such as "Edit · Speed". An upscale's title already names its kind. */
export function describeJobKind({ kind, settings }: Job): string | undefined {
  const mode = t(`common.modes.${settings.mode}`);
  if (kind === 'edit') return joinCaption(t('common.kinds.edit'), mode);
  if (kind === 'i2v')
    return t('queue.videoLength', { duration: formatDuration(settings.durationSec ?? 0) });
  return kind === 't2i' ? mode : undefined;
}

export function describeFinishedJob({ state, errorMsg, runDurationSec }: Job): string {
  if (state === 'done' && runDurationSec !== undefined)
    return t('queue.doneAfter', { duration: formatDuration(runDurationSec) });
  return errorMsg ?? t(`queue.states.${state}`);
}
