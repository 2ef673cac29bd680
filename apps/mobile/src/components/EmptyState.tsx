import { StyleSheet, View } from 'react-native';

import { LAYOUT, SPACING } from '../theme/theme';
import { type Action, Button } from './Button';
import { type IconName, IconTile, Spinner } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail: string;
  action?: Action;
}

export function EmptyState({ icon, title, detail, action }: EmptyStateProps) {
  return (
    <View style={[LAYOUT.center, styles.container]}>
      <IconTile name={icon} size={76} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {detail}
        </Text>
      </View>
      {action && (
        <View style={styles.action}>
          <Button variant="secondary" {...action} />
        </View>
      )}
    </View>
  );
}

export function LoadingState() {
  return (
    <View style={[LAYOUT.center, styles.container]}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: 16, padding: SPACING.gutter },
  text: { gap: 4, maxWidth: 300 },
  action: { minWidth: 180 },
});
