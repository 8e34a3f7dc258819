import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { estimateTextWidth } from '../../components/estimate-text-width';
import { useAlternativePrice } from '../../components/hooks/use-alternative-price';
import { FittedText, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { FOLD_STYLES } from '../../domain/folding/fold-styles';
import { formatMoneyDifference } from '../../domain/format/format-money';
import { selectCurrency } from '../../store/data-slice';
import { selectPrice } from '../../store/working-job-selectors';
import { commonStrings } from '../../strings/common';
import { foldStrings } from '../../strings/fold';
import { FOLD_STYLE_LABELS } from '../../strings/job';
import { colors, radii, spacing } from '../../theme';
import { FoldStyleIcon } from './FoldStyleIcon';

const MIN_TILE_WIDTH = 70;
const PRICE_FONT_SIZE = 12;

/** Selects a tile width with room for a price difference as long as the total. */
function selectTileWidth(state) {
  const text = formatMoneyDifference(
    selectPrice(state)?.total ?? 0,
    selectCurrency(state),
  );
  return Math.max(MIN_TILE_WIDTH, estimateTextWidth(text, PRICE_FONT_SIZE));
}

function StyleTile({ foldStyle, isSelected, onPress }) {
  const { fontScale } = useWindowDimensions();
  const tileWidth = useSelector(selectTileWidth);
  const { differenceText, totalText } = useAlternativePrice({ foldStyle });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis: tileWidth * fontScale },
        isSelected && styles.selectedTile,
      ]}
      testID={`fold-style-${foldStyle}`}
    >
      <FoldStyleIcon foldStyle={foldStyle} />
      <Text variant="badge" color="primary" isCentered>
        {FOLD_STYLE_LABELS[foldStyle]}
      </Text>
      <FittedText variant="caption" color="textSecondary" style={styles.price}>
        {isSelected ? commonStrings.selected : differenceText || totalText}
      </FittedText>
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
    maxWidth: '100%',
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
  price: { fontSize: PRICE_FONT_SIZE },
});
