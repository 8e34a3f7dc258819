import { screen } from '@testing-library/react-native';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import { pressButton } from '../../test/actions';
import { renderApp } from '../../test/render-app';

test('package.json has the version in app.json', () => {
  expect(packageJson.version).toBe(appJson.version);
});

test('About shows the version in app.json', async () => {
  await renderApp();

  await pressButton('Settings');
  await pressButton(/^About and privacy/);

  expect(
    screen.getByText(`Print cost calculator · version ${appJson.version}`),
  ).toBeOnTheScreen();
});
