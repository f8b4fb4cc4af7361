import { fireEventAsync, screen } from '@testing-library/react-native';
import { readDrafts } from '../../test/drafts';
import { pressAndroidBack, pressButton } from '../../test/renderApp';
import { capturePages, queryHeading, renderScan } from '../../test/scanSteps';

async function renderThreePages() {
  const services = await renderScan();
  await capturePages(services, ['A', 'B', 'C']);
  return services;
}

const getThumbnail = (pageNumber: number) =>
  screen.getByRole('button', { name: `Page ${pageNumber}` });
const queryUnfinishedScan = () =>
  screen.queryByRole('button', { name: /^Unfinished scan/ });

test('pressing a thumbnail selects its page', async () => {
  await renderThreePages();
  await pressButton('Page 2');
  expect(getThumbnail(2)).toBeSelected();
});

test('the first added page is selected', async () => {
  const services = await renderThreePages();
  await pressButton('Add pages');
  await capturePages(services, ['D', 'E']);
  expect(getThumbnail(4)).toBeSelected();
});

test.each([
  ['moveEarlier', 'B\n\nA\n\nC'],
  ['moveLater', 'A\n\nC\n\nB'],
  ['delete', 'A\n\nC'],
])(
  'the accessibility action %s applies to its page',
  async (actionName, expectedBody) => {
    const services = await renderThreePages();
    await fireEventAsync(getThumbnail(2), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await pressButton('Extract text');
    expect(readDrafts(services)[0]?.body).toBe(expectedBody);
  },
);

test('the first page cannot move earlier', async () => {
  await renderThreePages();
  expect(getThumbnail(1).props.accessibilityActions).toMatchObject([
    { name: 'moveLater' },
    { name: 'delete' },
  ]);
});

test('Undo restores a deleted page at its index', async () => {
  const services = await renderThreePages();
  await pressButton('Page 2');
  await pressButton('Delete page 2');
  await pressButton('Undo');
  await pressButton('Extract text');
  expect(readDrafts(services)[0]?.body).toBe('A\n\nB\n\nC');
});

test('a double tap on Delete removes one page', async () => {
  await renderThreePages();
  await pressButton('Delete page 1');
  await pressButton('Delete page 1');
  expect(queryHeading('2 pages')).toBeOnTheScreen();
});

test('deleting the only page returns to the options', async () => {
  const services = await renderScan();
  await capturePages(services, ['A']);
  await pressButton('Delete page 1');
  expect(
    screen.getByRole('button', { name: 'Import photos' }),
  ).toBeOnTheScreen();
});

test('leaving with pages asks first', async () => {
  const services = await renderThreePages();
  await pressAndroidBack(services);
  expect(queryHeading('Keep these 3 pages?')).toBeOnTheScreen();
});

test('Cancel in the leave dialog stays on the pages', async () => {
  await renderThreePages();
  await pressButton('Back');
  await pressButton('Cancel');
  expect(queryHeading('3 pages')).toBeOnTheScreen();
});

test('Home lists a scan that was kept for later', async () => {
  await renderThreePages();
  await pressButton('Back');
  await pressButton('Keep for later');
  expect(queryUnfinishedScan()).toHaveAccessibleName(/3 pages$/);
});

test('leaving after a cancelled capture stores no record', async () => {
  const services = await renderScan();
  await pressButton('Import photos');
  await pressButton('Back');
  expect(services.draftStorage.getAllKeys()).toEqual([]);
});
