import { screen } from '@testing-library/react-native';
import { readDrafts } from '../../test/drafts';
import { pressButton, pressByRole, relaunchApp } from '../../test/renderApp';
import { importPages, renderScan } from '../../test/scanSteps';
import { createTestServices } from '../../test/testServices';

test.each([
  [['de-AT'], 'de-DE'],
  [['he-IL', 'es-MX'], 'es-ES'],
  [['zh-CN'], 'zh-Hans'],
  [['he-IL'], 'en-US'],
])('the device languages %j select %s', async (languageTags, language) => {
  const services = createTestServices();
  services.device.languageTags = languageTags;
  await renderScan({ services });
  await importPages(services, ['Text']);
  expect(services.ocr.requests).toMatchObject([{ language }]);
});

test('the picker lists only the languages of the recognizer', async () => {
  const services = await renderScan();
  await pressButton(/^Language/);
  expect(screen.getAllByRole('radio')).toHaveLength(
    (await services.ocr.getLanguages()).length,
  );
});

test('the chosen language applies after a relaunch', async () => {
  const services = await renderScan();
  await pressButton(/^Language/);
  await pressByRole('radio', /German/);
  await relaunchApp(services);
  await pressButton('Scan');
  expect(
    screen.getByRole('button', { name: /^Language: Deutsch/ }),
  ).toBeOnTheScreen();
});

test('a scan without text can be retried in another language', async () => {
  const services = await renderScan();
  services.ocr.requiredLanguage = 'zh-Hans';
  await importPages(services, ['细胞呼吸']);
  await pressButton('Try another language');
  await pressByRole('radio', /Chinese/);
  expect(readDrafts(services)).toMatchObject([
    { body: '细胞呼吸', language: 'zh-Hans' },
  ]);
});

test('a language list that failed to load can be requested again', async () => {
  const services = createTestServices();
  const getLanguages = jest
    .spyOn(services.ocr, 'getLanguages')
    .mockRejectedValue(new Error('Unavailable'));
  await renderScan({ services });
  await pressButton(/^Language/);
  getLanguages.mockRestore();
  await pressButton('Try again');
  expect(screen.getByRole('radio', { name: /German/ })).toBeOnTheScreen();
});
