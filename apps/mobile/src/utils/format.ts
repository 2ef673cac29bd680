import { type ImageSize, MEGABYTE } from '@nearbrush/protocol';

import { t } from '../i18n';

const MINUTE_SEC = 60;
const HOUR_SEC = 3600;
const DAY_SEC = 86_400;
const GIGABYTE = 1024 * MEGABYTE;
const MAX_TITLE_CODE_POINTS = 120;

export function formatDuration(durationSec: number): string {
  const seconds = Math.max(1, Math.round(durationSec));
  if (seconds < MINUTE_SEC) return t('units.seconds', { seconds });
  const minutes = Math.round(seconds / MINUTE_SEC);
  if (minutes < 60) return t('units.minutes', { minutes });
  return t('units.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** A video's length as m:ss. */
export function formatVideoLength(durationSec: number): string {
  const seconds = Math.round(durationSec);
  return `${Math.floor(seconds / MINUTE_SEC)}:${String(seconds % MINUTE_SEC).padStart(2, '0')}`;
}

export function formatTimeAgo(timestamp: string, now = new Date()): string {
  const elapsedSec = (now.getTime() - Date.parse(timestamp)) / 1000;
  if (elapsedSec < MINUTE_SEC) return t('units.justNow');
  if (elapsedSec < HOUR_SEC)
    return t('units.minutesAgo', { minutes: Math.floor(elapsedSec / MINUTE_SEC) });
  if (elapsedSec < DAY_SEC)
    return t('units.hoursAgo', { hours: Math.floor(elapsedSec / HOUR_SEC) });
  return t('units.daysAgo', { count: Math.floor(elapsedSec / DAY_SEC) });
}

export function formatDay(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return t('units.today');
  if (date.toDateString() === yesterday.toDateString()) return t('units.yesterday');
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { day: 'numeric', month: 'long', year });
}

export function formatDayAndTime(timestamp: string): string {
  const time = new Date(timestamp).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return t('units.dayAndTime', { day: formatDay(timestamp), time });
}

export function formatGigabytes(sizeGb: number): string {
  return t('units.gigabytes', {
    size: sizeGb < 10 ? Math.round(sizeGb * 10) / 10 : Math.round(sizeGb),
  });
}

export function formatBytes(sizeBytes: number): string {
  if (sizeBytes >= GIGABYTE) return formatGigabytes(sizeBytes / GIGABYTE);
  return t('units.megabytes', { size: Math.ceil(sizeBytes / MEGABYTE) });
}

export function formatImageSize({ width, height }: ImageSize): string {
  return `${width} × ${height}`;
}

/** Joins the parts of a caption, and skips the absent ones. */
export function joinCaption(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The start of a prompt on one line, for rows and screen reader labels. */
export function formatPromptTitle(prompt: string): string {
  const codePoints = Array.from(prompt.replace(/\s+/g, ' ').trim());
  const title = codePoints.slice(0, MAX_TITLE_CODE_POINTS).join('');
  return codePoints.length > MAX_TITLE_CODE_POINTS ? `${title}…` : title;
}
