import { describe, expect, it } from 'vitest';

import { t } from '..';

describe.each(['{{x}}', '{{name}}', '{{state}}', '$t(common.back)', '$& $$ $1', '<b>"&"</b>'])(
  'the user text %s',
  (text) => {
    it('stays literal as the only value', () => {
      expect(t('assetDetail.madeFrom.edit', { title: text })).toBe(`Edited from “${text}”`);
    });

    it('stays literal before another value', () => {
      expect(t('host.open', { name: text, state: 'Online' })).toBe(
        `${text}, Online. Open host status`,
      );
    });
  },
);
