const {
  launchDemo,
  launchExtreme,
  pressButton,
  pressRadio,
  typeText,
} = require('./steps');

const SETTINGS = [launchDemo(), pressButton('Settings')];
const EXTREME_SETTINGS = [launchExtreme(), pressButton('Settings')];

module.exports = [
  { name: 'settings', isFullLength: true, steps: SETTINGS },
  {
    name: 'settings-extreme',
    isFullLength: true,
    steps: [...EXTREME_SETTINGS, pressRadio('in')],
  },
  {
    name: 'settings-invalid',
    steps: [...SETTINGS, typeText('Bleed', '99'), pressButton('Save')],
  },
  {
    name: 'settings-delete-all',
    steps: [...SETTINGS, pressButton(/^Delete all data/)],
  },
  {
    name: 'business-details',
    steps: [...SETTINGS, pressButton(/^Business details/)],
  },
  {
    name: 'business-details-extreme',
    isFullLength: true,
    steps: [...EXTREME_SETTINGS, pressButton(/^Business details/)],
  },
  {
    name: 'about',
    isFullLength: true,
    steps: [...SETTINGS, pressButton(/^About and privacy/)],
  },
];
