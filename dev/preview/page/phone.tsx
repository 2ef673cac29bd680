import { createRoot } from 'react-dom/client';

import { App } from '../../../apps/mobile/src/App';
import { createBrowserDevice } from './browserDevice';

// `?insets=<top>,<bottom>` sets the safe-area insets, in pixels.
const [topInset = '0', bottomInset = '0'] =
  new URLSearchParams(location.search).get('insets')?.split(',') ?? [];
document.body.style.setProperty('--top-inset', `${topInset}px`);
document.body.style.setProperty('--bottom-inset', `${bottomInset}px`);

const deviceServices = await createBrowserDevice();
createRoot(document.getElementById('app')!).render(<App deviceServices={deviceServices} />);
