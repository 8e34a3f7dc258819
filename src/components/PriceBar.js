import { useSelector } from 'react-redux';
import { formatShortDate } from '../domain/format/format-date';
import { formatMoney, formatUnitPrice } from '../domain/format/format-money';
import { selectPriceList } from '../store/data-slice';
import { selectPrice, selectReadyDate } from '../store/working-job-selectors';
import { commonStrings, joinDetails } from '../strings/common';
import { jobStrings } from '../strings/job';
import { metrics } from '../theme';
import { BottomBar } from './BottomBar';
import { Button } from './Button';
import { useGoBack } from './hooks/use-go-back';
import { Fill } from './Row';
import { Caption, Text } from './Text';

const SCALE_LIMIT = { maxFontSizeMultiplier: metrics.barFontScaleLimit };

/** Steps the type down so that a long total stays on one line at 320 pt. */
function getTotalVariant(totalText) {
  if (totalText.length <= 11) {
    return 'total';
  }
  return totalText.length <= 16 ? 'title' : 'heading';
}

function PriceSummary() {
  const price = useSelector(selectPrice);
  const readyDate = useSelector(selectReadyDate);
  const { currency, isSample } = useSelector(selectPriceList);
  if (!price) {
    return (
      <Text color="fail" {...SCALE_LIMIT}>
        {jobStrings.invalidPageCount}
      </Text>
    );
  }
  const totalText = formatMoney(price.total, currency);
  return (
    <>
      <Text
        variant={getTotalVariant(totalText)}
        color="primary"
        aria-live="polite"
        maxFontSizeMultiplier={1}
        testID="price-total"
      >
        {totalText}
      </Text>
      <Caption testID="price-details" {...SCALE_LIMIT}>
        {joinDetails(
          jobStrings.each(formatUnitPrice(price.unitPrice, currency)),
          jobStrings.readyOn(formatShortDate(readyDate)),
        )}
      </Caption>
      {isSample && (
        <Text variant="badge" color="warn" {...SCALE_LIMIT}>
          {jobStrings.samplePrices}
        </Text>
      )}
    </>
  );
}

/** The working job's live price beside a button: `children`, or else Done. */
export function PriceBar({ children }) {
  const goBack = useGoBack();
  return (
    <BottomBar>
      <Fill>
        <PriceSummary />
      </Fill>
      {children ?? (
        <Button
          label={commonStrings.done}
          icon="check"
          onPress={goBack}
          testID="done-button"
        />
      )}
    </BottomBar>
  );
}
