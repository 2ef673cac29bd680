import type { JobKind } from '@nearbrush/protocol';
import { useNavigationState } from '@react-navigation/native';

import { ScreenContent } from '../../components/Screen';
import { useDraft } from '../../hooks/useStores';
import type { Draft, Host } from '../../stores/records';
import { AspectPicker } from './AspectPicker';
import { AutoMaskCard } from './AutoMaskCard';
import { ImageSlots } from './ImageSlots';
import { ModePicker } from './ModePicker';
import { OptionsCard } from './OptionsCard';
import { PromptCard } from './PromptCard';
import { ResolutionPicker } from './ResolutionPicker';
import { SubmitFooter } from './SubmitFooter';
import { UpscaleSummary } from './UpscaleSummary';

export interface DraftFieldProps {
  host: Host;
  draft: Draft;
  onChange(changes: Partial<Draft>): void;
}

const FIELDS_BY_KIND = {
  t2i: [PromptCard, ModePicker, AspectPicker, OptionsCard],
  edit: [ImageSlots, PromptCard, AutoMaskCard, ModePicker, OptionsCard],
  i2v: [PromptCard, ModePicker, ResolutionPicker, OptionsCard],
  upscale: [ImageSlots, UpscaleSummary],
};

export function DraftForm({ host, kind }: { host: Host; kind: JobKind }) {
  const [draft, onChange] = useDraft(kind);
  const isSelected = useNavigationState((state) => state.routeNames[state.index] === kind);
  // The tabs are transparent and stacked, so only the selected one draws.
  if (!isSelected) return null;
  return (
    <>
      <ScreenContent>
        {FIELDS_BY_KIND[kind].map((Field, index) => (
          <Field key={index} host={host} draft={draft} onChange={onChange} />
        ))}
      </ScreenContent>
      <SubmitFooter host={host} draft={draft} />
    </>
  );
}
