import { videoResolutionSchema } from '@nearbrush/protocol';

import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n';
import { getDraftVideoResolution } from '../../utils/draftSettings';
import type { DraftFieldProps } from './DraftForm';

export function ResolutionPicker({ host, draft, onChange }: DraftFieldProps) {
  return (
    <Section title={t('create.resolution')}>
      <SegmentedControl
        options={videoResolutionSchema.options.map((value) => ({ value, label: value }))}
        selectedValue={getDraftVideoResolution(draft, host)}
        onSelect={(videoResolution) => onChange({ videoResolution })}
      />
    </Section>
  );
}
