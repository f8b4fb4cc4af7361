import { fireEvent, screen } from '@testing-library/react-native';
import { readDrafts } from '../../test/drafts';
import { getBodyInput } from '../../test/editorSteps';
import { advanceTime, pressButton, setForeground } from '../../test/renderApp';
import {
  capturePages,
  createPageTexts,
  queryHeading,
  renderScan,
} from '../../test/scanSteps';

async function renderDeniedCamera() {
  const services = await renderScan();
  services.permissions.deniedPermissions.add('camera');
  await pressButton('Take a photo');
  return services;
}

test.each(['Scan document', 'Take a photo', 'Import photos'])(
  'cancelling "%s" returns to the options',
  async option => {
    await renderScan();
    await pressButton(option);
    expect(screen.getByRole('button', { name: option })).toBeOnTheScreen();
  },
);

test('a denied camera offers Open Settings', async () => {
  const services = await renderDeniedCamera();
  await pressButton('Open Settings');
  expect(queryHeading('Camera is off')).toBeOnTheScreen();
  expect(services.permissions.openSettingsCount).toBe(1);
});

test('the denial card closes when the user returns with the permission', async () => {
  const services = await renderDeniedCamera();
  await setForeground(services, false);
  services.permissions.deniedPermissions.clear();
  await setForeground(services, true);
  expect(queryHeading('Camera is off')).toBeNull();
});

test('importing needs no camera permission', async () => {
  const services = await renderDeniedCamera();
  await pressButton('Not now');
  await capturePages(services, ['Handout']);
  expect(queryHeading('1 page')).toBeOnTheScreen();
});

test('an unavailable scanner offers the camera photo', async () => {
  const services = await renderScan();
  services.scanner.isAvailable = false;
  await pressButton('Scan document');
  expect(queryHeading('The scanner didn’t open')).toBeOnTheScreen();

  services.scanner.isAvailable = true;
  await capturePages(services, ['Whiteboard'], 'Take a photo');
  expect(queryHeading('1 page')).toBeOnTheScreen();
});

test.each([
  ['Take a photo', 'The camera didn’t open'],
  ['Import photos', 'Photos couldn’t be imported'],
])('a failure of "%s" offers an import', async (option, expectedHeading) => {
  const services = await renderScan();
  services.scanner.isAvailable = false;
  await pressButton(option);
  expect(queryHeading(expectedHeading)).toBeOnTheScreen();

  services.scanner.isAvailable = true;
  await capturePages(services, ['Handout'], 'Import photos');
  expect(queryHeading('1 page')).toBeOnTheScreen();
});

test('a picker that ignores its limit adds ten pages and says so', async () => {
  const services = await renderScan();
  await capturePages(services, createPageTexts(12));
  expect(queryHeading('10 pages')).toBeOnTheScreen();
  expect(screen.getByText(/^Added 10 of 12 photos/)).toBeOnTheScreen();
});

test('a second scanner session appends its pages', async () => {
  const services = await renderScan();
  await capturePages(services, ['First', 'Second'], 'Scan document');
  await pressButton('Add pages');
  await capturePages(services, ['Third'], 'Scan document');
  await pressButton('Extract text');
  expect(readDrafts(services)).toMatchObject([
    { body: 'First\n\nSecond\n\nThird', pageCount: 3 },
  ]);
});

test('the document scanner has no page limit', async () => {
  const services = await renderScan();
  await capturePages(services, createPageTexts(12), 'Scan document');
  expect(queryHeading('12 pages')).toBeOnTheScreen();
});

test('a photo without a file gives a failed page', async () => {
  const services = await renderScan();
  await capturePages(services, ['First', null]);
  expect(
    screen.getByRole('button', { name: 'Page 2, could not be read' }),
  ).toBeOnTheScreen();
});

test('a double tap opens the picker once', async () => {
  const services = await renderScan();
  services.scanner.delayMs = 1000;
  const button = screen.getByRole('button', { name: 'Import photos' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(2000);
  expect(services.scanner.launchCount).toBe(1);
});

test('a full disk is reported before the camera opens', async () => {
  const services = await renderScan();
  jest
    .spyOn(services.fileSystem, 'createDirectory')
    .mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Scan document');
  expect(screen.getByText(/^No pages were added/)).toBeOnTheScreen();
  expect(services.scanner.launchCount).toBe(0);
});

test('a scan whose record cannot be written warns and still gives its text', async () => {
  const services = await renderScan();
  services.draftStorage.isFull = true;
  await capturePages(services, ['Handout']);
  expect(screen.getByText(/Extract the text now/)).toBeOnTheScreen();

  await pressButton('Extract text');
  expect(getBodyInput()).toHaveDisplayValue('Handout');
});
