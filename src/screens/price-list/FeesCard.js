import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { MoneyField } from '../../components/fields/NumberField';
import { SelectField } from '../../components/fields/SelectField';
import { ChoiceRow } from '../../components/ListRow';
import { ListSheet } from '../../components/overlays/ListSheet';
import { Row, WrappingFill } from '../../components/Row';
import { CURRENCIES, getCurrency } from '../../domain/format/currencies';
import { selectWorkingPriceList } from '../../store/price-list-editor-slice';
import { editPriceList } from '../../store/price-list-thunks';
import { joinDetails } from '../../strings/common';
import { priceListStrings } from '../../strings/price-list';

const COMMON_CURRENCY_CODES = ['EUR', 'USD', 'GBP'];
const MIN_FEE_WIDTH = 116;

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
      <Row style={styles.fields}>
        <View style={styles.currency}>
          <SelectField
            label={priceListStrings.currency}
            value={joinDetails(currency, getCurrency(currency).name)}
            onPress={() => setSheetOpen(true)}
          />
        </View>
        <WrappingFill minWidth={MIN_FEE_WIDTH}>
          <MoneyField
            label={priceListStrings.setupFee}
            currency={currency}
            value={setupFee}
            onChange={value => dispatch(editPriceList({ setupFee: value }))}
          />
        </WrappingFill>
      </Row>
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

const styles = StyleSheet.create({
  fields: { flexWrap: 'wrap', alignItems: 'flex-start' },
  // As wide as the currency's name, so that a long one moves the fee below it.
  currency: { flexGrow: 1, maxWidth: '100%' },
});
