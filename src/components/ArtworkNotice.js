import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectFits } from '../store/fit-selectors';
import { artworkStrings as strings } from '../strings/artwork';
import { getSideNoun } from '../strings/job';
import { Notice } from './Notice';

/** Returns `{ side, tone, label, message }` for the most serious case, or null. */
function getNoticeContent({ frontStatus, backStatus }, fits) {
  const [frontFit, backFit] = fits;
  const backNoun = getSideNoun(frontFit.foldStyle, 'back');
  const croppedFit = fits.find(fit => fit.result?.bleed === 'fail');
  const missingFile = { tone: 'warn', label: strings.chooseAgain };
  const noDesign = { tone: 'info', label: strings.chooseDesign };
  if (frontStatus === 'missing') {
    return { ...missingFile, side: 'front', message: strings.frontMissing };
  }
  if (backStatus === 'missing') {
    return {
      ...missingFile,
      side: 'back',
      message: strings.describeMissingBack(backNoun),
    };
  }
  if (croppedFit) {
    return {
      tone: 'warn',
      label: strings.showFix,
      side: croppedFit.side,
      message: strings.wrongShape,
    };
  }
  if (frontStatus === 'none') {
    return { ...noDesign, side: 'front', message: strings.sample };
  }
  return backFit && backStatus === 'none'
    ? {
        ...noDesign,
        side: 'back',
        message: strings.describeBlankSide(backNoun),
      }
    : null;
}

/** Says when `artwork`, from useSheetArtwork, is not the job's whole design. */
export function ArtworkNotice({ artwork }) {
  const navigation = useNavigation();
  const content = getNoticeContent(artwork, useSelector(selectFits));
  if (!content) {
    return null;
  }
  const { side, label, ...noticeProps } = content;
  const onPress = () =>
    navigation.navigate('FitChecker', { side }, { pop: true });
  return <Notice {...noticeProps} actions={[{ label, onPress }]} />;
}
