import { findFilesContaining } from '../../support/bridgeHost';
import { createImage } from '../../support/bridgeImages';

export const PROMPT_MARKER = 'zq7marker';
export const LOCATION_MARKER = 'xk3location';

/** A JPEG whose EXIF GPS directory holds coordinates, and a text that a byte search can find. */
export function createGeotaggedPhoto() {
  const gps = { GPSLatitudeRef: 'N', GPSLatitude: '48/1 8/1 0/1', GPSMapDatum: LOCATION_MARKER };
  return createImage().withExif({ IFD3: gps }).jpeg().toBuffer();
}

/** The names of the phone's stores and files that contain `text`. */
export function searchPhone({ device }, text) {
  const stores = { ...device.getStoredEntries(), secrets: device.getSecrets() };
  const storeNames = Object.keys(stores).filter((name) =>
    JSON.stringify(stores[name]).includes(text),
  );
  return [...storeNames, ...findFilesContaining(device.sandboxDirectory, text)];
}
