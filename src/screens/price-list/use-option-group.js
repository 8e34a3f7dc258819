import { useDispatch, useSelector } from 'react-redux';
import { MAX_OPTION_COUNT } from '../../domain/format/limits';
import {
  selectWorkingPriceList,
  selectWorkingSettings,
} from '../../store/price-list-editor-slice';
import { editPriceList } from '../../store/price-list-thunks';
import { showMessage } from '../../store/session-slice';
import { priceListStrings } from '../../strings/price-list';

/** Reads and edits one group of the working price list. */
export function useOptionGroup(group) {
  const dispatch = useDispatch();
  const options = useSelector(state => selectWorkingPriceList(state)[group]);
  const currency = useSelector(state => selectWorkingPriceList(state).currency);
  const { units } = useSelector(selectWorkingSettings);

  /** Returns whether another option fits, and shows the limit when it does not. */
  function checkCapacity() {
    const hasCapacity = options.length < MAX_OPTION_COUNT;
    if (!hasCapacity) {
      dispatch(
        showMessage(priceListStrings.formatGroupFullMessage(MAX_OPTION_COUNT)),
      );
    }
    return hasCapacity;
  }

  const setOptions = editedOptions =>
    dispatch(editPriceList({ [group]: editedOptions }));

  return { options, currency, units, checkCapacity, setOptions };
}
