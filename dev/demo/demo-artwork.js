import { getPixelSize } from '../../src/domain/preflight/check-fit';

// Each artwork is in millimetres and includes 3 mm of bleed. A shape is
// [colour, SVG path]; a text is [colour, text, x, baseline, font size].

const getCirclePath = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${
    2 * radius
  } 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const getMenuTexts = (x, heading, dishes) => [
  ['#1F4D3A', heading, x, 42, 10],
  ...dishes.map((dish, index) => ['#5C4A32', dish, x, 66 + index * 20, 6]),
];

export const DEMO_ARTWORK = {
  'harbour-nights': {
    widthMm: 154,
    heightMm: 216,
    dpi: 300,
    shapes: [
      ['#F5E8D0', 'M0 0h154v216H0z'],
      ['#F2552C', getCirclePath(103, 91, 40)],
      ['#1B8A8F', 'M0 122Q36 98 76 122T154 118V216H0z'],
      ['#115E73', 'M0 148Q38 168 76 147T154 150V216H0z'],
      ['#12263F', 'M0 172Q38 152 78 172T154 172V216H0z'],
    ],
    texts: [
      ['#12263F', 'Harbour', 14, 36, 22],
      ['#12263F', 'Nights', 14, 58, 22],
      ['#F5E8D0', '12–14 June', 14, 193, 8],
      ['#F5E8D0', 'Music, food and lanterns on the old quay', 14, 202, 5],
    ],
  },
  'spring-menu-outside': {
    widthMm: 303,
    heightMm: 216,
    dpi: 300,
    shapes: [
      ['#FBF5E6', 'M0 0h303v216H0z'],
      ['#F0DDB8', 'M100 0h100v216H100z'],
      ['#1F4D3A', `M200 0h103v216H200z${getCirclePath(150, 96, 26)}`],
      ['#F0DDB8', getCirclePath(150, 96, 23)],
      ['#F5B335', getCirclePath(250, 140, 32)],
      ['#E8682E', 'M218 140a32 32 0 0 0 64 0z'],
    ],
    texts: [
      ...getMenuTexts(16, 'To drink', [
        'Elderflower fizz',
        'Rhubarb soda',
        'Mint tea',
        'Cold brew',
      ]),
      ['#1F4D3A', 'Open daily', 127, 146, 9],
      ['#FBF5E6', 'Spring', 214, 50, 21],
      ['#FBF5E6', 'menu', 214, 73, 21],
    ],
  },
  'spring-menu-inside': {
    widthMm: 303,
    heightMm: 216,
    dpi: 300,
    shapes: [
      ['#FBF5E6', 'M0 0h303v216H0z'],
      ['#F5B335', getCirclePath(250, 178, 22)],
      ['#1F4D3A', 'M0 184Q76 160 152 184T303 178V216H0z'],
    ],
    texts: [
      ...getMenuTexts(16, 'Small plates', [
        'Pea and mint soup',
        'Charred asparagus',
        'Radishes and butter',
        'Wild garlic toast',
      ]),
      ...getMenuTexts(116, 'Mains', [
        'Lemon risotto',
        'Trout with sorrel',
        'Spring green pie',
        'Roast new carrots',
      ]),
      ...getMenuTexts(216, 'Puddings', [
        'Rhubarb crumble',
        'Honey tart',
        'Gooseberry fool',
      ]),
    ],
  },
  'open-studio': {
    widthMm: 426,
    heightMm: 600,
    dpi: 100,
    shapes: [
      ['#FFD21F', 'M0 0h426v600H0z'],
      ['#E4007C', getCirclePath(160, 370, 125)],
      ['#1B1F3ADD', 'M190 250h190v270H190z'],
    ],
    texts: [
      ['#1B1F24', 'Open', 36, 116, 96],
      ['#1B1F24', 'studio', 36, 206, 96],
      ['#1B1F24', 'Saturday 6 March, 10 till 5', 36, 566, 22],
    ],
  },
};

/** Renders an entry of DEMO_ARTWORK to a base64 PNG. */
export function renderArtwork(artwork) {
  const { widthPx, heightPx } = getPixelSize(artwork, artwork.dpi);
  const canvas = Object.assign(document.createElement('canvas'), {
    width: widthPx,
    height: heightPx,
  });
  const context = canvas.getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  });
  context.scale(widthPx / artwork.widthMm, heightPx / artwork.heightMm);
  for (const [color, path] of artwork.shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  for (const [color, text, x, baseline, fontSize] of artwork.texts) {
    context.fillStyle = color;
    context.font = `${fontSize}px Arimo-Bold`;
    context.fillText(text, x, baseline);
  }
  return canvas.toDataURL().split(',')[1];
}
