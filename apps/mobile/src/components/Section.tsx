import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '../theme/theme';
import { type Action, TextButton } from './Button';
import { Caption, Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  hint?: string;
  action?: Action;
}

export function Section({ title, hint, action, children }: SectionProps) {
  return (
    <View>
      <View style={[LAYOUT.row, styles.header, !action && styles.headerPadding]}>
        <Text role="heading" variant="captionStrong" color="textMuted">
          {title}
        </Text>
        {hint && <Caption>{hint}</Caption>}
        {action && <TextButton {...action} />}
      </View>
      <View style={LAYOUT.tightStack}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', rowGap: 0, justifyContent: 'space-between', paddingHorizontal: 2 },
  headerPadding: { paddingTop: 4, paddingBottom: 8 },
});
