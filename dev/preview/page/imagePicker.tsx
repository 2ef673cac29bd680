import { createRoot } from 'react-dom/client';
import { Modal } from 'react-native';

import type { PickedImage } from '../../../apps/mobile/src/device/types';
import { fetchBlob, getSampleUrl, uploadPickedImage } from './apiClient';

const SAMPLES = [
  { name: 'Lake at dawn', width: 1600, height: 1200 },
  { name: 'Green forest', width: 1200, height: 1600 },
  { name: 'Moon at night', width: 1200, height: 1200 },
  { name: 'Desert dunes', width: 1600, height: 900 },
  { name: 'Snow peaks', width: 1024, height: 1024 },
  { name: 'Blue coast', width: 900, height: 1600 },
].map(({ name, ...size }) => ({ name, url: getSampleUrl(name, size) }));

// A Modal, so that it stacks above the app's own sheets and takes the focus from them.
function LibrarySheet({ onClose }: { onClose(image?: Blob | Promise<Blob>): void }) {
  return (
    <Modal transparent aria-label="Photo library" onRequestClose={() => onClose()}>
      <div className="library">
        <header>
          <h2>Photo library</h2>
          <button onClick={() => onClose()}>Cancel</button>
        </header>
        <div className="samples">
          {SAMPLES.map(({ name, url }) => (
            <button key={name} onClick={() => onClose(fetchBlob(url))}>
              <img src={url} alt={name} />
            </button>
          ))}
        </div>
        <label>
          Choose a file
          <input type="file" onChange={({ target }) => onClose(target.files?.[0])} />
        </label>
      </div>
    </Modal>
  );
}

export async function pickImage(): Promise<PickedImage | undefined> {
  const root = createRoot(document.createElement('div'));
  const image = await new Promise<Blob | undefined>((resolve) =>
    root.render(<LibrarySheet onClose={resolve} />),
  ).finally(() => root.unmount());
  return image && uploadPickedImage(image);
}
