import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectCurrency } from '../store/data-slice';
import { calculatorStrings } from '../strings/calculator';
import { optionStrings } from '../strings/options';
import { Button } from './Button';
import { useAlternativePrice } from './hooks/use-alternative-price';
import { useFinishToggle } from './hooks/use-finish-toggle';
import { ToggleRow } from './ListRow';
import { ListSheet } from './overlays/ListSheet';
import { FittedText } from './Text';

// A component of its own, so that a slider step renders this text and not its row.
function PriceDifference({ changes }) {
  const { differenceText } = useAlternativePrice(changes);
  return <FittedText>{differenceText}</FittedText>;
}

export function FinishRow({ finish }) {
  const currency = useSelector(selectCurrency);
  const { isOn, changes, toggle } = useFinishToggle(finish);
  return (
    <ToggleRow
      title={finish.label}
      detail={optionStrings.formatFinishRate(finish, currency)}
      badge={!isOn && <PriceDifference changes={changes} />}
      isOn={isOn}
      onToggle={toggle}
    />
  );
}

/** A link that opens every finish in a searchable sheet. */
export function FinishListButton({ finishes }) {
  const [isListOpen, setListOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label={calculatorStrings.formatShowAllFinishesLabel(finishes.length)}
        onPress={() => setListOpen(true)}
      />
      {isListOpen && (
        <ListSheet
          title={calculatorStrings.finishes}
          items={finishes}
          getSearchText={finish => finish.label}
          renderRow={finish => <FinishRow key={finish.id} finish={finish} />}
          onClose={() => setListOpen(false)}
        />
      )}
    </>
  );
}
