import { useDispatch, useSelector } from 'react-redux';
import { ListCard } from '../../components/Card';
import { useAlternativePrice } from '../../components/hooks/use-alternative-price';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { getFitAdvice } from '../../domain/preflight/fit-advice';
import { selectPriceList } from '../../store/data-slice';
import { editJob } from '../../store/job-editor-thunks';
import { showMessage } from '../../store/session-slice';
import { selectWorkingJob } from '../../store/working-job-selectors';
import { describeSizeChange, fitAdviceStrings } from '../../strings/fit-advice';

const ICONS_BY_ADVICE = {
  evenMargin: 'crop-free',
  largestTrimSize: 'arrow-expand',
  sharpDistanceCm: 'eye-outline',
};

function OtherSizeRow({ otherSize }) {
  const dispatch = useDispatch();
  const { size, orientation } = otherSize;
  const changes = { sizeId: size.id, orientation };
  const { differenceText, totalText } = useAlternativePrice(changes);

  function switchSize() {
    dispatch(editJob(changes));
    dispatch(showMessage(describeSizeChange(size, totalText)));
  }

  return (
    <ListRow
      {...fitAdviceStrings.otherSize(otherSize)}
      titleColor="link"
      isTitleBold
      leading={<Icon name="swap-horizontal" color="link" />}
      value={differenceText}
      onPress={switchSize}
    />
  );
}

export function AdviceCard({ fit }) {
  const job = useSelector(selectWorkingJob);
  const { sizes } = useSelector(selectPriceList);
  const advice = getFitAdvice(fit, { job, sizes });
  const names = Object.keys(ICONS_BY_ADVICE).filter(name => advice[name]);
  if (!advice.otherSize && names.length === 0) {
    return null;
  }
  return (
    <ListCard testID="fit-advice">
      {advice.otherSize && <OtherSizeRow otherSize={advice.otherSize} />}
      {names.map(name => (
        <ListRow
          key={name}
          {...fitAdviceStrings[name](advice[name], fit.settings)}
          isTitleBold
          leading={<Icon name={ICONS_BY_ADVICE[name]} />}
        />
      ))}
    </ListCard>
  );
}
