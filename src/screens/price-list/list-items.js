import { getOptionKey } from '../../domain/price-list/edit-options';
import { OPTION_GROUPS } from '../../domain/price-list/price-list';

/** Flattens the groups to list items: a `{ group }` header, then `{ group, option, index }` rows. */
export function getListItems(priceList) {
  return OPTION_GROUPS.flatMap(group => [
    { key: group, group },
    ...priceList[group].map((option, index) => ({
      key: `${group}:${getOptionKey(option)}`,
      group,
      option,
      index,
    })),
  ]);
}
