import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';
import { fitCheckerTool } from '../fit-checker/fit-checker-tool';
import { foldTool } from '../fold/fold-tool';
import { inkTool } from '../ink/ink-tool';
import { materialTool } from '../material/material-tool';
import { turnaroundTool } from '../turnaround/turnaround-tool';

// Each tool is `{ screenName, icon, label, selectSummary }`.
const TOOLS = [materialTool, inkTool, foldTool, turnaroundTool, fitCheckerTool];

const MIN_TOOL_WIDTH = 68;

function ToolButton({ tool, onPress }) {
  const { fontScale } = useWindowDimensions();
  const summary = useSelector(tool.selectSummary);
  return (
    <Touchable
      aria-label={`${tool.label}: ${summary}`}
      onPress={onPress}
      style={[styles.tool, { flexBasis: MIN_TOOL_WIDTH * fontScale }]}
    >
      <View style={styles.iconCircle}>
        <Icon name={tool.icon} />
      </View>
      <Text variant="badge" color="primary">
        {tool.label}
      </Text>
      <Caption numberOfLines={1} style={styles.summary}>
        {summary}
      </Caption>
    </Touchable>
  );
}

export function ToolsCard({ onShowScreen }) {
  return (
    <Card style={styles.card}>
      {TOOLS.map(tool => (
        <ToolButton
          key={tool.screenName}
          tool={tool}
          onPress={() => onShowScreen(tool.screenName)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.xs },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
  summary: { fontSize: 12 },
});
