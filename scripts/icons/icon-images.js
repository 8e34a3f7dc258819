const IOS_CATALOG = 'ios/Quoin/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const SCALES_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const MARK_ONLY = '#background { display: none }';
const ROUNDED = 'svg { border-radius: 22.5% }';
const MONOCHROME = '#mark { filter: brightness(0) invert(1) }';
const ON_BLACK = '#background { fill: #000 }';
// Android's masks are certain to keep only the central 66 dp of a 108 dp layer.
const SAFE_ZONE = '#mark { transform: scale(0.62); transform-origin: center }';

const FEATURE_GRAPHIC = {
  path: 'store/android/feature-graphic.png',
  widthPx: 1024,
  heightPx: 500,
  html: '<div><h1>Quoin</h1><p>Price it. Check it. Print it.</p></div>',
  css: `${MARK_ONLY}
    body { display: flex; align-items: center; justify-content: center;
      background: linear-gradient(#20508F, #112B54); font-family: Arimo }
    svg { width: 340px; height: 340px; margin-left: -56px }
    h1 { margin: 0; font-size: 140px; line-height: 1.1; color: #FFF }
    p { margin: 16px 0 0 6px; font-size: 34px; color: #CFDDF0 }`,
};

function defineSquareImage(path, sidePx, ...cssRules) {
  return { path, widthPx: sidePx, heightPx: sidePx, css: cssRules.join('\n') };
}

function defineLauncherIcons([density, scale]) {
  const defineLayer = (name, sideDp, ...cssRules) =>
    defineSquareImage(
      `${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`,
      sideDp * scale,
      ...cssRules,
    );
  return [
    defineLayer('ic_launcher', 48, ROUNDED),
    defineLayer('ic_launcher_background', 108, '#mark { display: none }'),
    defineLayer('ic_launcher_foreground', 108, MARK_ONLY, SAFE_ZONE),
    defineLayer(
      'ic_launcher_monochrome',
      108,
      MARK_ONLY,
      SAFE_ZONE,
      MONOCHROME,
    ),
  ];
}

// Xcode derives the smaller sizes from one 1024 px image for each appearance.
function defineAppIcon(appearance, ...cssRules) {
  return defineSquareImage(
    `${IOS_CATALOG}/AppIcon.appiconset/${appearance}.png`,
    1024,
    ...cssRules,
  );
}

/** Every image made from assets/icon.svg. `css` restyles the SVG and `html` follows it. */
const ICON_IMAGES = [
  defineAppIcon('default'),
  defineAppIcon('dark', MARK_ONLY),
  defineAppIcon('tinted', ON_BLACK, MONOCHROME),
  ...[2, 3].map(scale =>
    defineSquareImage(
      `${IOS_CATALOG}/LaunchMark.imageset/mark@${scale}x.png`,
      180 * scale,
      MARK_ONLY,
    ),
  ),
  ...Object.entries(SCALES_BY_DENSITY).flatMap(defineLauncherIcons),
  defineSquareImage(
    `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_mark.png`,
    288 * SCALES_BY_DENSITY.xxxhdpi,
    MARK_ONLY,
    SAFE_ZONE,
  ),
  defineSquareImage('assets/icon.png', 288, ROUNDED),
  defineSquareImage('store/android/icon.png', 512),
  FEATURE_GRAPHIC,
];

module.exports = { ICON_IMAGES };
