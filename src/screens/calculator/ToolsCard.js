import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, ListCard } from '../../components/Card';
import { estimateTextWidth } from '../../components/estimate-text-width';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, metrics, radii, spacing, typography } from '../../theme';
import { fitCheckerTool } from '../fit-checker/fit-checker-tool';
import { foldTool } from '../fold/fold-tool';
import { inkTool } from '../ink/ink-tool';
import { materialTool } from '../material/material-tool';
import { turnaroundTool } from '../turnaround/turnaround-tool';

// Each tool is `{ screenName, icon, label, selectSummary }`.
const TOOLS = [materialTool, inkTool, foldTool, turnaroundTool, fitCheckerTool];

// One row of tools fits this window width at a font scale of 1.
const MIN_ROW_WINDOW_WIDTH = 320;
// A tablet's column is only as wide as a phone.
const MAX_ROW_FONT_SCALE = 1.2;

function ToolIcon({ name }) {
  return (
    <View style={styles.iconCircle}>
      <Icon name={name} />
    </View>
  );
}

function ToolButton({ tool, isListRow, onPress }) {
  const { fontScale } = useWindowDimensions();
  const summary = useSelector(tool.selectSummary);
  const label = `${tool.label}: ${summary}`;
  if (isListRow) {
    return (
      <ListRow
        aria-label={label}
        title={tool.label}
        titleColor="primary"
        isTitleBold
        detail={summary}
        leading={<ToolIcon name={tool.icon} />}
        hasChevron
        onPress={onPress}
      />
    );
  }
  const minWidth = Math.max(
    metrics.touchTarget,
    estimateTextWidth(tool.label, typography.badge.fontSize * fontScale),
  );
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tool, { minWidth }]}
    >
      <ToolIcon name={tool.icon} />
      <Text variant="badge" color="primary" style={styles.label}>
        {tool.label}
      </Text>
      <Caption
        isCentered
        numberOfLines={2}
        style={[styles.summary, tool === materialTool && styles.paperSummary]}
      >
        {summary}
      </Caption>
    </Touchable>
  );
}

/** The five tools in one row, or in a list when the text is too large for that. */
export function ToolsCard({ onShowScreen }) {
  const { width, fontScale } = useWindowDimensions();
  const isList =
    fontScale > Math.min(width / MIN_ROW_WINDOW_WIDTH, MAX_ROW_FONT_SCALE);
  const buttons = TOOLS.map(tool => (
    <ToolButton
      key={tool.screenName}
      tool={tool}
      isListRow={isList}
      onPress={() => onShowScreen(tool.screenName)}
    />
  ));
  return isList ? (
    <ListCard>{buttons}</ListCard>
  ) : (
    <Card style={styles.card}>{buttons}</Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: spacing.xs },
  tool: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
  label: { marginTop: spacing.xs },
  summary: { fontSize: 12 },
  // A paper's label can fill its column and touch the next summary.
  paperSummary: { paddingHorizontal: 2 },
});
