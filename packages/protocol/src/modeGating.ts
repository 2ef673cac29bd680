import type { Hardware, HostStatus } from './host';
import type { MediaType } from './media';
import { getModelKey, type Mode, MODES } from './modes';

const SUGGESTED_VRAM_GB = 12;

const MAC_REQUIRED_RAM_GB: Record<MediaType, Record<Mode, number>> = {
  image: { ultra: 16, speed: 36, quality: 64 },
  video: { ultra: 64, speed: 64, quality: 64 },
};

type GatedHost = Pick<HostStatus, 'os' | 'gpuVendor' | 'ramGb' | 'models'>;

export type ModeRestriction =
  | { reason: 'unsupported_gpu' | 'model_not_configured' }
  | { reason: 'mac_ram'; requiredRamGb: number };

export type HardwareWarning = 'low_vram' | 'linux';

export function isGpuSupported({ os, gpuVendor }: Pick<Hardware, 'os' | 'gpuVendor'>): boolean {
  return gpuVendor === (os === 'mac' ? 'apple' : 'nvidia');
}

/** Returns why `host` cannot run the mode, or undefined when it can. */
export function getModeRestriction(
  host: GatedHost,
  mediaType: MediaType,
  mode: Mode,
): ModeRestriction | undefined {
  if (!isGpuSupported(host)) return { reason: 'unsupported_gpu' };

  const requiredRamGb = MAC_REQUIRED_RAM_GB[mediaType][mode];
  if (host.os === 'mac' && host.ramGb < requiredRamGb) return { reason: 'mac_ram', requiredRamGb };

  const modelKey = getModelKey(mediaType, mode);
  const isConfigured = host.models.some((model) => model.key === modelKey);
  return isConfigured ? undefined : { reason: 'model_not_configured' };
}

export function getAllowedModes(host: GatedHost): HostStatus['allowedModes'] {
  return {
    image: MODES.filter((mode) => !getModeRestriction(host, 'image', mode)),
    video: MODES.filter((mode) => !getModeRestriction(host, 'video', mode)),
  };
}

/** Conditions that the app mentions, and that block nothing. */
export function getHardwareWarnings({
  os,
  vramGb,
}: Pick<Hardware, 'os' | 'vramGb'>): HardwareWarning[] {
  const warnings: HardwareWarning[] = [];
  if (os === 'linux') warnings.push('linux');
  if (os !== 'mac' && vramGb < SUGGESTED_VRAM_GB) warnings.push('low_vram');
  return warnings;
}
