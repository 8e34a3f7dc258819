import { ToggleRow } from '../../../components/ListRow';
import { ListSheet } from '../../../components/overlays/ListSheet';
import { upsertOption } from '../../../domain/price-list/edit-options';
import { optionStrings } from '../../../strings/options';
import { priceListStrings } from '../../../strings/price-list';
import { shopPricingStrings } from '../../../strings/shop-pricing';
import { useOptionGroup } from '../use-option-group';

export function PerCopyFinishesSheet({ onClose }) {
  const { options, currency, setOptions } = useOptionGroup('finishes');
  return (
    <ListSheet
      title={shopPricingStrings.perCopyFinishes}
      subtitle={priceListStrings.chargePerCopyHint}
      items={options}
      getSearchText={finish => finish.label}
      renderRow={finish => (
        <ToggleRow
          key={finish.id}
          title={finish.label}
          detail={optionStrings.formatFinishRate(finish, currency)}
          isOn={finish.isPerCopy}
          onToggle={isPerCopy =>
            setOptions(upsertOption(options, { ...finish, isPerCopy }))
          }
        />
      )}
      onClose={onClose}
    />
  );
}
