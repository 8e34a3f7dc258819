import { AccessibilityInfo } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  blurField,
  pressButton,
  pressRadio,
  toggleSwitch,
  typeText,
} from '../../test/actions';
import { buildJobData } from '../../test/builders';
import { queuePickedFile } from '../../test/fakes/libraries';
import { chooseImage, renderFitChecker } from '../../test/fit-checker';
import {
  renderApp,
  renderCalculator,
  renderPriceList,
} from '../../test/render-app';

const announceMock = AccessibilityInfo.announceForAccessibilityWithOptions;

/** Waits for the pending announcements, and resolves to all those of the test. */
async function listAnnouncements() {
  await advanceTime();
  return announceMock.mock.calls.map(([text]) => text);
}

beforeEach(() => announceMock.mockClear());

describe('the total', () => {
  it('is not announced when a screen opens', async () => {
    await renderCalculator();

    await pressButton(/^Turnaround/);

    expect(await listAnnouncements()).toEqual([]);
  });

  it('is queued behind the current speech when it changes', async () => {
    await renderCalculator();

    await toggleSwitch('Spot UV');
    await advanceTime();

    expect(announceMock.mock.calls).toEqual([
      ['Total €215.00', { queue: true }],
    ]);
  });

  it('is not a live region, which TalkBack would say as well', async () => {
    await renderCalculator();

    expect(screen.getByTestId('price-total')).not.toHaveProp(
      'accessibilityLiveRegion',
    );
  });

  it('is announced once after a run of slider steps', async () => {
    await renderCalculator();

    for (let stepCount = 0; stepCount < 3; stepCount++) {
      await fireEvent(
        screen.getByTestId('quantity-slider'),
        'accessibilityAction',
        {
          nativeEvent: { actionName: 'increment' },
        },
      );
      await advanceTime(300);
    }

    expect(await listAnnouncements()).toEqual(['Total €310.00']);
  });

  it('is not repeated by the Calculator under a tool screen', async () => {
    await renderCalculator();
    await pressButton(/^Turnaround/);

    await pressRadio(/^Express/);
    await pressButton('Done');

    expect(await listAnnouncements()).toEqual(['Total €195.00']);
  });

  it('is not announced for edits that are discarded', async () => {
    await renderCalculator();
    await toggleSwitch('Spot UV');
    await pressButton('Back');
    announceMock.mockClear();

    await pressButton('Discard');

    expect(await listAnnouncements()).toEqual([]);
  });
});

describe('a field', () => {
  async function typeInvalidBleed() {
    await renderApp(buildJobData());
    await pressButton('Settings');
    await typeText('Bleed', '99');
  }

  it('announces its error with its label', async () => {
    await typeInvalidBleed();

    await blurField('Bleed');

    expect(await listAnnouncements()).toEqual(['Bleed: Enter at most 25 mm.']);
  });

  it('announces its error for each refused Save', async () => {
    await typeInvalidBleed();

    await pressButton('Save');
    await pressButton('Save');

    expect(await listAnnouncements()).toEqual([
      'Bleed: Enter at most 25 mm.',
      'Bleed: Enter at most 25 mm.',
    ]);
  });

  it('announces a corrected value', async () => {
    await renderCalculator();

    await typeText('Exact quantity', '250000');

    expect(await listAnnouncements()).toEqual([
      'Exact quantity: Quantity set to 100,000, the largest run.',
      'Total €12,010.00',
    ]);
  });

  it('announces a page count error in place of the total', async () => {
    await renderCalculator(
      buildJobData({ foldStyle: 'saddle-stitch', pageCount: 8 }),
    );
    await pressButton(/^Fold/);

    await typeText('Page count', '10');

    expect(await listAnnouncements()).toEqual([
      'Page count must be a multiple of 4 and at least 8.',
    ]);
  });
});

describe('a snackbar message', () => {
  async function failToSave() {
    const { mmkv } = await renderCalculator();
    mmkv.shouldFailWrite = () => true;
    await pressButton('Save');
  }

  it('is announced after its screen has closed', async () => {
    await renderCalculator();

    await pressButton('Save');

    expect(await listAnnouncements()).toEqual(['Job saved']);
  });

  it('is announced again when it recurs', async () => {
    await failToSave();

    await pressButton('Save');

    expect(await listAnnouncements()).toEqual([
      'Could not save',
      'Could not save',
    ]);
  });

  it('is not repeated when a sheet opens under it', async () => {
    await failToSave();

    await pressButton(/^Paper:/);

    expect(await listAnnouncements()).toEqual(['Could not save']);
  });
});

describe('an import', () => {
  it('announces the verdicts and then the edge hints', async () => {
    const libraries = await renderFitChecker();

    await chooseImage(libraries, { widthPx: 770, heightPx: 1080 });

    expect(await listAnnouncements()).toEqual([
      'Bleed: Pass. Resolution: Fail. Orientation: Pass. Safe margin: Warn.',
      'Edge hints: None found',
    ]);
  });

  it('announces why a file was refused', async () => {
    const libraries = await renderFitChecker();
    queuePickedFile(libraries, { bytes: Buffer.from('%PDF-1.7') });

    await pressButton('Choose design');

    expect(await listAnnouncements()).toEqual([
      'Could not read image. Quoin cannot check PDF files. Export the design as PNG or JPEG.',
    ]);
  });

  it('announces a denied permission', async () => {
    const libraries = await renderFitChecker();
    libraries.launchImageLibrary.mockResolvedValueOnce({
      errorCode: 'permission',
    });

    await pressButton('Choose design');

    expect(await listAnnouncements()).toEqual([
      expect.stringMatching(/^Allow photo access\./),
    ]);
  });

  it('announces nothing when it is cancelled', async () => {
    await renderFitChecker();

    await pressButton('Choose design');

    expect(await listAnnouncements()).toEqual([]);
  });
});

it.each([
  ['250', 'Most copies within budget: 2,000 for €250.00'],
  ['5', 'Nothing fits this budget'],
])(
  'Compare announces its answer to a budget of %s',
  async (budget, expected) => {
    await renderCalculator();
    await pressButton(/^Compare options/);

    await typeText('Budget', budget);

    expect(await listAnnouncements()).toEqual([expected]);
  },
);

it('the option form announces an option added while it stays open', async () => {
  await renderPriceList(buildJobData());
  await pressButton('Add turnaround tier');
  await typeText('Name', 'Economy');
  await typeText('Business days', '10');
  await typeText('Surcharge', '0');

  await pressButton('Save and add another');

  expect(await listAnnouncements()).toEqual(['Economy added']);
});
