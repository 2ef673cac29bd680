import { StyleSheet, View } from 'react-native';

import { SPACING, useColors } from '../../theme/theme';
import type { TreeNode } from './lineage';

export const MAX_INDENT_LEVEL = 4;
const INDENT_WIDTH = 18;
const LINE_OFFSET = 8;

/** The indentation of a row, with its lines. Depths up to `baseDepth` are not indented. */
export function Connectors({ node, baseDepth }: { node: TreeNode; baseDepth: number }) {
  const borderColor = useColors().border;
  const indentLevel = Math.max(0, Math.min(node.depth - baseDepth, MAX_INDENT_LEVEL));
  return Array.from({ length: indentLevel }, (_, index) => {
    const depth = baseDepth + index + 1;
    return (
      <View key={depth} style={styles.column}>
        {node.continuingDepths.includes(depth) && <View style={[styles.line, { borderColor }]} />}
        {depth === node.depth && <View style={[styles.line, styles.elbow, { borderColor }]} />}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  column: { width: INDENT_WIDTH },
  line: { position: 'absolute', top: 0, bottom: 0, left: LINE_OFFSET, borderLeftWidth: 1.5 },
  elbow: { right: 0, height: SPACING.gap + 40, borderBottomWidth: 1.5, borderBottomLeftRadius: 8 },
});
