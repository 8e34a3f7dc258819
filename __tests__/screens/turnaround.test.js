import { screen } from '@testing-library/react-native';
import { getTotalText, pressButton, pressRadio } from '../../test/actions';
import { emitAppState, renderCalculator } from '../../test/render-app';

beforeEach(async () => {
  await renderCalculator();
  await pressButton(/^Turnaround/);
});

it('lists the date and total of every tier, fastest first', () => {
  const [fastest, slowest] = screen.getAllByRole('radio');
  expect(fastest).toHaveTextContent(/ExpressMon 18 Jan · \+50%€195\.00/);
  expect(slowest).toHaveTextContent(
    /StandardThu 21 Jan · no surcharge€130\.00/,
  );
});

it('shows the surcharge as money', async () => {
  await pressRadio(/^Express/);
  expect(screen.getByTestId('surcharge-amount')).toHaveTextContent('+€65.00');
});

it('marks the skipped weekend days', () => {
  const days = screen
    .getAllByTestId('weekend-day')
    .map(day => day.props.children);
  expect(days).toEqual(['16', '17', '23', '24']);
});

it('states that only business days count', () => {
  expect(screen.getByText('Business days only')).toBeOnTheScreen();
});

it('carries the chosen tier back to the Calculator', async () => {
  await pressRadio(/^Express/);
  await pressButton('Done');
  expect(getTotalText()).toBe('€195.00');
});

it("updates the Calculator's breakdown and finish prices on return", async () => {
  await pressRadio(/^Express/);
  await pressButton('Done');
  expect(screen.getByTestId('breakdown')).toHaveTextContent(
    /Turnaround€65\.00Total€195\.00/,
  );
  expect(screen.getByText('+€127.50')).toBeOnTheScreen();
});

it('counts from the new day when the app returns to the foreground', async () => {
  jest.setSystemTime(new Date(2027, 0, 15, 0, 5));
  await emitAppState('active');
  expect(screen.getByTestId('ready-date')).toHaveTextContent(
    'Friday 22 January',
  );
});
