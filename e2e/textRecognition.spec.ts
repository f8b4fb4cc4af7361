import { expect, openPreview, pressButton, test } from './preview';
import { importFiles } from './scanSteps';

test('an imported page is read column by column, in paragraphs', async ({
  page,
}) => {
  await openPreview(page, '/scan');
  await importFiles(page, 'test/fixtures/handout.png');

  await pressButton(page, 'Extract text');

  const text = await page
    .getByRole('textbox', { name: 'Note text' })
    .inputValue({ timeout: 120_000 });
  expect(text.split(/\n+/).slice(0, 8)).toEqual([
    'Handout 3: Respiration',
    'Biology 101, week 4',
    'Where it happens',
    expect.stringMatching(/^Cellular .* in the mitochondria, .* is made\.$/),
    expect.stringMatching(/^Muscle cells .* from the blood\.$/),
    'Without oxygen',
    expect.stringMatching(/^Once oxygen .* fermentation\. .* of glucose\.$/),
    'The three stages',
  ]);
});
