import { LIMITS } from '@nearbrush/protocol';
import { useState } from 'react';

import { ListCard } from '../../components/Card';
import { LinkRow } from '../../components/Row';
import { t } from '../../i18n';
import { MAX_VARIATION_COUNT } from '../../stores/drafts';
import { formatDuration } from '../../utils/format';
import type { DraftFieldProps } from './DraftForm';
import { SeedSheet } from './SeedSheet';
import { StepperRow } from './StepperRow';

export function OptionsCard({ draft, onChange }: DraftFieldProps) {
  const [isSeedSheetOpen, setIsSeedSheetOpen] = useState(false);
  return (
    <>
      <ListCard>
        {draft.id === 'i2v' && (
          <StepperRow
            title={t('create.length')}
            value={draft.durationSec}
            minimum={LIMITS.minVideoDurationSec}
            maximum={LIMITS.maxVideoDurationSec}
            formatValue={formatDuration}
            onChange={(durationSec) => onChange({ durationSec })}
          />
        )}
        <StepperRow
          title={t('create.variations')}
          subtitle={t('create.variationsHint')}
          value={draft.variationCount}
          minimum={1}
          maximum={MAX_VARIATION_COUNT}
          formatValue={String}
          onChange={(variationCount) => onChange({ variationCount })}
        />
        <LinkRow
          title={t('create.seed.label')}
          value={String(draft.seed ?? t('create.seed.random'))}
          onPress={() => setIsSeedSheetOpen(true)}
        />
      </ListCard>
      {isSeedSheetOpen && (
        <SeedSheet
          seed={draft.seed}
          onChange={(seed) => onChange({ seed })}
          onClose={() => setIsSeedSheetOpen(false)}
        />
      )}
    </>
  );
}
