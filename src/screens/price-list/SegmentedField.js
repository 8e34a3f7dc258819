import { FieldFrame } from '../../components/fields/FieldFrame';
import { SegmentedControl } from '../../components/SegmentedControl';

export function SegmentedField(props) {
  return (
    <FieldFrame label={props.label}>
      <SegmentedControl {...props} />
    </FieldFrame>
  );
}
