import {
  getModelKey,
  getResultMediaType,
  type JobKind,
  type Mode,
  type Model,
} from '@nearbrush/protocol';

import type { Host } from '../stores/records';

export function findModel(host: Host, kind: JobKind, mode: Mode): Model | undefined {
  const modelKey = getModelKey(getResultMediaType(kind), mode);
  return host.models.find((model) => model.key === modelKey);
}

/** The mode's model, if the host has yet to download it. */
export function findMissingModel(host: Host, kind: JobKind, mode: Mode): Model | undefined {
  const model = kind === 'upscale' ? undefined : findModel(host, kind, mode);
  return model && !host.installedModels.includes(model.key) ? model : undefined;
}

export function findAverageDurationSec(host: Host, kind: JobKind, mode: Mode): number | undefined {
  return host.averageDurations.find((average) => average.kind === kind && average.mode === mode)
    ?.durationSec;
}
