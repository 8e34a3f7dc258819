import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Caption, Heading, Text } from '../../components/Text';
import {
  getFoldPanels,
  hasHorizontalCreases,
} from '../../domain/folding/fold-panels';
import {
  foldStrings,
  HORIZONTAL_PANEL_LABELS,
  PANEL_LABELS,
} from '../../strings/fold';
import { colors, metrics, spacing } from '../../theme';

const LABEL_PROPS = {
  isCentered: true,
  maxFontSizeMultiplier: metrics.barFontScaleLimit,
};

function Panel({ panel, isHorizontal, units }) {
  const { role, pageNumber, lengthMm } = panel;
  const labels = isHorizontal ? HORIZONTAL_PANEL_LABELS : PANEL_LABELS;
  return (
    <View
      accessible
      style={[
        styles.panel,
        isHorizontal ? styles.horizontalPanel : { flex: lengthMm },
        role.startsWith('front') && styles.coverPanel,
      ]}
      testID="fold-panel"
    >
      <Caption {...LABEL_PROPS}>
        {foldStrings.formatPageNumber(pageNumber)}
      </Caption>
      <Text variant="caption" color="primary" isBold {...LABEL_PROPS}>
        {labels[role]}
      </Text>
      <Text variant="caption" {...LABEL_PROPS}>
        {foldStrings.formatPanelLength(lengthMm, units)}
      </Text>
    </View>
  );
}

/** A plan of one side of the flat sheet, with the name and width of each panel. */
export function PanelsCard({ piece, side, units }) {
  const isHorizontal = hasHorizontalCreases(piece.trimSize);
  return (
    <Card>
      <Heading>{foldStrings.panelsHeading[side]}</Heading>
      <View style={[styles.sheet, !isHorizontal && styles.landscapeSheet]}>
        {getFoldPanels({ ...piece, side }).map(panel => (
          <Panel
            key={panel.pageNumber}
            panel={panel}
            isHorizontal={isHorizontal}
            units={units}
          />
        ))}
      </View>
      <Caption>{foldStrings.panelNotes[piece.foldStyle](units)}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The gaps between the panels draw the outline and the creases.
  sheet: { gap: 1, padding: 1, backgroundColor: colors.border },
  landscapeSheet: { flexDirection: 'row' },
  panel: {
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  horizontalPanel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.md,
  },
  coverPanel: { backgroundColor: colors.selected },
});
