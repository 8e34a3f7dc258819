import { useDispatch, useSelector } from 'react-redux';
import { UNITS } from '../../domain/format/format-length';
import { selectUnits } from '../../store/data-slice';
import { selectSampleSettings } from '../../store/price-list-editor-slice';
import { saveSettings } from '../../store/settings-thunks';
import { settingsStrings } from '../../strings/settings';
import { SegmentedField } from './SegmentedField';

/** The units setting, hidden while an unsaved sample would override it. */
export function UnitsField() {
  const dispatch = useDispatch();
  const savedUnits = useSelector(selectUnits);
  const sampleSettings = useSelector(selectSampleSettings);
  return (
    !sampleSettings?.units && (
      <SegmentedField
        label={settingsStrings.units}
        values={UNITS}
        labels={settingsStrings.unitLabels}
        value={savedUnits}
        onChange={units => dispatch(saveSettings({ units }))}
      />
    )
  );
}
