import type { DeviceServices } from '../device/types';
import { createStores, type Stores } from '../stores/stores';
import { createDownloader, type Downloader } from './downloader';
import { createPoller, type Poller } from './poller';
import { createTokenStore, type TokenStore } from './tokenStore';

export interface CoreContext {
  device: DeviceServices;
  stores: Stores;
  tokenStore: TokenStore;
}

/** One running app. Every service takes it as its first parameter. */
export interface AppContext extends CoreContext {
  downloader: Downloader;
  poller: Poller;
}

export function createAppContext(device: DeviceServices): AppContext {
  const core = {
    device,
    stores: createStores(device),
    tokenStore: createTokenStore(device.secretStore),
  };
  const downloader = createDownloader(core);
  return { ...core, downloader, poller: createPoller(core, downloader) };
}
