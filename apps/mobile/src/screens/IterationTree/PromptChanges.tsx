import { Fragment, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { useColors } from '../../theme/theme';
import { diffPrompts } from './promptDiff';

export function PromptChanges({ basePrompt, prompt }: { basePrompt: string; prompt: string }) {
  const colors = useColors();
  const segments = useMemo(() => diffPrompts(basePrompt, prompt), [basePrompt, prompt]);
  return (
    <Text numberOfLines={6}>
      {segments.map(({ type, text }, index) => (
        <Fragment key={index}>
          {type === 'unchanged' && text}
          {type === 'removed' && (
            <Text color="danger" style={[styles.removed, { backgroundColor: colors.dangerSoft }]}>
              {text}
            </Text>
          )}
          {type === 'removed' && segments[index + 1]?.type === 'added' && ' '}
          {type === 'added' && (
            <Text variant="label" color="success" style={{ backgroundColor: colors.successSoft }}>
              {text}
            </Text>
          )}
        </Fragment>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  removed: { textDecorationLine: 'line-through' },
});
