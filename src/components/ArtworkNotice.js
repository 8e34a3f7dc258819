import { useNavigation } from '@react-navigation/native';
import { artworkStrings } from '../strings/artwork';
import { Notice } from './Notice';

function getNoticeContent({ frontStatus, backStatus }) {
  const missingFile = { tone: 'warn', label: artworkStrings.chooseAgain };
  if (frontStatus === 'missing') {
    return { ...missingFile, message: artworkStrings.frontMissing };
  }
  if (backStatus === 'missing') {
    return { ...missingFile, message: artworkStrings.backMissing };
  }
  return frontStatus === 'none'
    ? { label: artworkStrings.chooseDesign, message: artworkStrings.sample }
    : null;
}

/** Says when `artwork`, from useSheetArtwork, is not the job's own design. */
export function ArtworkNotice({ artwork }) {
  const navigation = useNavigation();
  const content = getNoticeContent(artwork);
  if (!content) {
    return null;
  }
  const { label, ...noticeProps } = content;
  return (
    <Notice
      {...noticeProps}
      actions={[{ label, onPress: () => navigation.navigate('FitChecker') }]}
    />
  );
}
