import { createDraft } from '../../stores/drafts';

const ALL_MODES = ['ultra', 'speed', 'quality'];

export function buildHost(overrides = {}) {
  return {
    id: 'host',
    allowedModes: { image: ALL_MODES, video: ALL_MODES },
    models: [
      { key: 'image-small', steps: 4, loras: [] },
      { key: 'image-medium', steps: 8, loras: ['detail'] },
      { key: 'image-full', steps: 30, loras: [] },
      { key: 'video', steps: 50, loras: [] },
    ],
    installedModels: ['image-small'],
    averageDurations: [],
    ...overrides,
  };
}

export function buildDraft(kind, overrides = {}) {
  return { ...createDraft(kind), prompt: 'A red fox', ...overrides };
}

/** An asset with a greater `createdAtMs` is newer. */
export function buildAsset(id, { prompt = id, createdAtMs = 0, ...overrides } = {}) {
  return {
    id,
    type: 'image',
    origin: 'generated',
    width: 1024,
    height: 1024,
    settings: { prompt },
    createdAt: new Date(createdAtMs).toISOString(),
    deleted: false,
    ...overrides,
  };
}
