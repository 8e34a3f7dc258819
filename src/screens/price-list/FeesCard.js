import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/fields/FieldFrame';
import { MoneyField } from '../../components/fields/NumberField';
import { SelectField } from '../../components/fields/SelectField';
import { ChoiceRow } from '../../components/ListRow';
import { ListSheet } from '../../components/overlays/ListSheet';
import { CURRENCIES, getCurrency } from '../../domain/format/currencies';
import { selectWorkingPriceList } from '../../store/price-list-editor-slice';
import { editPriceList } from '../../store/price-list-thunks';
import { joinDetails } from '../../strings/common';
import { priceListStrings } from '../../strings/price-list';

const COMMON_CURRENCY_CODES = ['EUR', 'USD', 'GBP'];

function CurrencySheet({ selectedCode, onSelect, onClose }) {
  const leadingCurrencies = [selectedCode, ...COMMON_CURRENCY_CODES].map(
    getCurrency,
  );
  return (
    <ListSheet
      title={priceListStrings.currency}
      subtitle={priceListStrings.currencyNote}
      searchLabel={priceListStrings.searchCurrencies}
      items={Array.from(new Set([...leadingCurrencies, ...CURRENCIES]))}
      getSearchText={({ code, name, countries }) =>
        `${code} ${name} ${countries}`
      }
      renderRow={({ code, name }) => (
        <ChoiceRow
          title={code}
          detail={name}
          isSelected={code === selectedCode}
          onPress={() => onSelect(code)}
        />
      )}
      onClose={onClose}
    />
  );
}

export function FeesCard() {
  const dispatch = useDispatch();
  const { currency, setupFee } = useSelector(selectWorkingPriceList);
  const [isSheetOpen, setSheetOpen] = useState(false);

  function selectCurrency(code) {
    dispatch(editPriceList({ currency: code }));
    setSheetOpen(false);
  }

  return (
    <Card>
      <FieldRow>
        <SelectField
          label={priceListStrings.currency}
          value={joinDetails(currency, getCurrency(currency).name)}
          onPress={() => setSheetOpen(true)}
        />
        <MoneyField
          label={priceListStrings.setupFee}
          currency={currency}
          value={setupFee}
          onChange={value => dispatch(editPriceList({ setupFee: value }))}
        />
      </FieldRow>
      {isSheetOpen && (
        <CurrencySheet
          selectedCode={currency}
          onSelect={selectCurrency}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Card>
  );
}
