import { createRoot } from 'react-dom/client';

import { Panel } from './Panel';

// The same breakpoint as in index.css.
const wideWindowQuery = matchMedia('(min-width: 800px)');

function loadPhonePage() {
  const query = wideWindowQuery.matches ? '?insets=47,34' : '';
  document.querySelector('iframe')!.src = `/phone.html${query}`;
}

loadPhonePage();
wideWindowQuery.addEventListener('change', loadPhonePage);
createRoot(document.querySelector('aside')!).render(<Panel />);
