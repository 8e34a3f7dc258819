import { useWindowDimensions } from 'react-native';
import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { formatShortDate } from '../domain/format/format-date';
import { formatMoney, formatUnitPrice } from '../domain/format/format-money';
import { preventLineBreaks } from '../domain/format/prevent-line-breaks';
import { selectPriceList } from '../store/data-slice';
import { selectPrice, selectReadyDate } from '../store/working-job-selectors';
import { commonStrings, joinDetails } from '../strings/common';
import { jobStrings } from '../strings/job';
import { metrics, spacing, typography } from '../theme';
import { BottomBar } from './BottomBar';
import { Button } from './Button';
import { estimateTextWidth } from './estimate-text-width';
import { useAnnouncement } from './hooks/use-announcement';
import { useGoBack } from './hooks/use-go-back';
import { Fill } from './Row';
import { Caption, FittedText, Text } from './Text';

// The button and its gap, at the largest font scale that the bar allows.
const BUTTON_WIDTH = 136;
// Holds a unit price and a ready date on one line.
const MIN_ONE_LINE_DETAILS_WIDTH = 190;

const selectReadyText = createSelector([selectReadyDate], readyDate =>
  preventLineBreaks(jobStrings.formatReadyDate(formatShortDate(readyDate))),
);

function getTotalFontSize(totalText, width) {
  const fontSize = Math.floor(width / estimateTextWidth(totalText, 1));
  return Math.min(fontSize, typography.total.fontSize);
}

function Total({ totalText, width }) {
  return (
    <FittedText
      variant="total"
      color="primary"
      maxFontSizeMultiplier={1}
      style={{ fontSize: getTotalFontSize(totalText, width) }}
      testID="price-total"
    >
      {totalText}
    </FittedText>
  );
}

function PriceDetails({ price, isStacked }) {
  const readyText = useSelector(selectReadyText);
  const { currency, isSample } = useSelector(selectPriceList);
  if (!price) {
    return <Caption color="fail">{jobStrings.invalidPageCount}</Caption>;
  }
  const unitPriceText = jobStrings.formatUnitPrice(
    formatUnitPrice(price.unitPrice, currency),
  );
  return (
    <>
      <Caption testID="price-details">
        {isStacked
          ? `${unitPriceText}\n${readyText}`
          : joinDetails(unitPriceText, readyText)}
      </Caption>
      {isSample && (
        <Text variant="badge" color="warn">
          {jobStrings.samplePrices}
        </Text>
      )}
    </>
  );
}

/** The working job's live price beside a button: `children`, or else Done. */
export function PriceBar({ spansColumns, children }) {
  const goBack = useGoBack();
  const { width, fontScale } = useWindowDimensions();
  const price = useSelector(selectPrice);
  const { currency } = useSelector(selectPriceList);
  const totalText = price && formatMoney(price.total, currency);
  useAnnouncement(price && `${jobStrings.total} ${totalText}`);
  const fullWidth = Math.min(width, metrics.readableWidth) - 2 * spacing.lg;
  const inlineWidth = fullWidth - BUTTON_WIDTH;
  // A total that would be small beside the button takes a line above it.
  const isTotalAbove =
    price &&
    getTotalFontSize(totalText, inlineWidth) < typography.title.fontSize;
  const areDetailsStacked =
    isTotalAbove || inlineWidth < MIN_ONE_LINE_DETAILS_WIDTH * fontScale;
  return (
    <BottomBar
      spansColumns={spansColumns}
      header={isTotalAbove && <Total totalText={totalText} width={fullWidth} />}
    >
      <Fill>
        {price && !isTotalAbove && (
          <Total totalText={totalText} width={inlineWidth} />
        )}
        <PriceDetails price={price} isStacked={areDetailsStacked} />
      </Fill>
      {children ?? (
        <Button label={commonStrings.done} icon="check" onPress={goBack} />
      )}
    </BottomBar>
  );
}
