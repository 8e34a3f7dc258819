import { createFieldBinder } from '../../../components/fields/field-binder';
import { FieldRow } from '../../../components/fields/FieldFrame';
import { PercentField } from '../../../components/fields/NumberField';
import { NUMBER_LIMITS } from '../../../domain/format/limits';
import { ADJUSTABLE_GROUPS } from '../../../domain/price-list/adjust-prices';
import { describeFieldProblem } from '../../../strings/fields';
import { shopPricingStrings as strings } from '../../../strings/shop-pricing';
import { SegmentedField } from '../SegmentedField';

// The direction is a control of its own, because a decimal pad has no minus key.
const DIRECTIONS = ['raise', 'lower'];

function describePercentageProblem(problem) {
  return problem.code === 'below-minimum'
    ? strings.signedPercentage
    : describeFieldProblem(problem);
}

/** Edits `values`, which is `{ group, direction, magnitudePct }`. */
export function AdjustmentFields({ values, onChange }) {
  const bindField = createFieldBinder(values, onChange);
  return (
    <>
      <SegmentedField
        {...bindField('group', strings.group)}
        values={ADJUSTABLE_GROUPS}
        labels={strings.groupLabels}
      />
      <FieldRow>
        <SegmentedField
          {...bindField('direction', strings.direction)}
          values={DIRECTIONS}
          labels={strings.directionLabels}
        />
        <PercentField
          {...bindField('magnitudePct', strings.percentage)}
          limits={NUMBER_LIMITS.surchargePct}
          describeProblem={describePercentageProblem}
        />
      </FieldRow>
    </>
  );
}
