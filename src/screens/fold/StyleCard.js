import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { useAlternativePrice } from '../../components/hooks/use-alternative-price';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { FOLD_STYLES } from '../../domain/folding/fold-styles';
import { commonStrings } from '../../strings/common';
import { foldStrings } from '../../strings/fold';
import { FOLD_STYLE_LABELS } from '../../strings/job';
import { colors, radii, spacing } from '../../theme';
import { FoldStyleIcon } from './FoldStyleIcon';

const MIN_TILE_WIDTH = 70;

function StyleTile({ foldStyle, isSelected, onPress }) {
  const { fontScale } = useWindowDimensions();
  const { differenceText, totalText } = useAlternativePrice({ foldStyle });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis: MIN_TILE_WIDTH * fontScale },
        isSelected && styles.selectedTile,
      ]}
      testID={`fold-style-${foldStyle}`}
    >
      <FoldStyleIcon foldStyle={foldStyle} />
      <Text variant="badge" color="primary" isCentered>
        {FOLD_STYLE_LABELS[foldStyle]}
      </Text>
      <Caption isCentered style={styles.price}>
        {isSelected ? commonStrings.selected : differenceText || totalText}
      </Caption>
    </Touchable>
  );
}

export function StyleCard({ selectedStyle, onSelect }) {
  return (
    <Card role="radiogroup" aria-label={foldStrings.style} style={styles.card}>
      {FOLD_STYLES.map(foldStyle => (
        <StyleTile
          key={foldStyle}
          foldStyle={foldStyle}
          isSelected={foldStyle === selectedStyle}
          onPress={() => onSelect(foldStyle)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
  },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.selected,
  },
  price: { fontSize: 12 },
});
