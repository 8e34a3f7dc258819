import { FontWeight, Skia, TextAlign } from '@shopify/react-native-skia';
import { colors, fonts, typography } from '../../theme';

const TEXT_ALIGNMENTS = {
  left: TextAlign.Left,
  center: TextAlign.Center,
  right: TextAlign.Right,
};

function getTextStyle(
  { variant = 'caption', color = 'text', isBold },
  families,
) {
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  const family = isBold ? fonts.bold : fontFamily;
  return {
    color: Skia.Color(colors[color]),
    // A phone takes the characters that these families lack from its system fonts.
    fontFamilies: [family, ...families],
    fontStyle: {
      weight: family === fonts.bold ? FontWeight.Bold : FontWeight.Normal,
    },
    fontSize,
    heightMultiplier: lineHeight / fontSize,
    halfLeading: true,
  };
}

/** Creates the SkParagraphs of one document, and disposes of them together. */
export function createParagraphFactory({ provider, families }) {
  const paragraphs = [];

  function createParagraph(text, { align = 'left', ...style }, width) {
    const paragraph = Skia.ParagraphBuilder.Make(
      { textAlign: TEXT_ALIGNMENTS[align] },
      provider,
    )
      .pushStyle(getTextStyle(style, families))
      .addText(text)
      .build();
    paragraphs.push(paragraph);
    paragraph.layout(width);
    return paragraph;
  }

  return {
    createParagraph,
    disposeParagraphs: () =>
      paragraphs.forEach(paragraph => paragraph.dispose()),
  };
}
