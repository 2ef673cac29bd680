import { LIMITS, parseDigits, seedSchema } from '@nearbrush/protocol';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';

interface SeedSheetProps {
  /** Undefined means random. */
  seed: number | undefined;
  onChange(seed: number | undefined): void;
  onClose(): void;
}

export function SeedSheet({ seed, onChange, onClose }: SeedSheetProps) {
  const [text, setText] = useState(String(seed ?? ''));
  const typedSeed = parseDigits(text, seedSchema);
  const isInvalid = text.trim() !== '' && typedSeed === undefined;

  function applySeed(nextSeed: number | undefined) {
    onChange(nextSeed);
    onClose();
  }

  return (
    <Sheet title={t('create.seed.title')} message={t('create.seed.hint')} onClose={onClose}>
      <TextField
        label={t('create.seed.label')}
        placeholder={t('create.seed.random')}
        value={text}
        onChangeText={setText}
        errorMessage={isInvalid ? t('create.seed.invalid', { maxSeed: LIMITS.maxSeed }) : undefined}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => !isInvalid && applySeed(typedSeed)}
      />
      <Button
        label={t('common.done')}
        isDisabled={isInvalid}
        onPress={() => applySeed(typedSeed)}
      />
      {text !== '' && (
        <Button
          variant="secondary"
          label={t('create.seed.useRandom')}
          onPress={() => applySeed(undefined)}
        />
      )}
    </Sheet>
  );
}
