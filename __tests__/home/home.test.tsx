import { screen } from '@testing-library/react-native';
import { createDraft, seedDrafts } from '../../test/drafts';
import { getBodyInput } from '../../test/editorSteps';
import { createNote, seedLibrary } from '../../test/library';
import { pressButton, relaunchApp, renderApp } from '../../test/renderApp';
import { createTestServices } from '../../test/testServices';

test.each(['1 recording left', '2 scans left'])(
  'a free user sees "%s"',
  async label => {
    await renderApp({ quota: { recordingsUsed: 2, scansUsed: 1 } });
    expect(screen.getByText(label)).toBeOnTheScreen();
  },
);

test('a subscriber sees no quota', async () => {
  await renderApp({ entitlement: 'active' });
  expect(screen.queryByText(/left$/)).toBeNull();
});

test('a subscriber sees recent notes', async () => {
  const services = createTestServices();
  await seedLibrary(services, { notes: [createNote({ title: 'Osmosis' })] });
  await renderApp({ services, entitlement: 'active' });
  expect(await screen.findByText('Osmosis')).toBeOnTheScreen();
});

test('drafts are listed newest first', async () => {
  const services = createTestServices();
  seedDrafts(services, [
    createDraft({ source: 'voice', createdAt: '2026-09-01T10:00:00.000Z' }),
    createDraft({ source: 'scan', createdAt: '2026-09-02T10:00:00.000Z' }),
  ]);
  await renderApp({ services });
  expect(
    screen.getAllByText(/^Unsaved/).flatMap(element => element.children),
  ).toEqual(['Unsaved scan', 'Unsaved recording']);
});

describe('a corrupt draft', () => {
  async function renderWithCorruptDraft() {
    const services = createTestServices();
    services.draftStorage.setString(
      'draft/corrupt',
      '{"version":1,"value":{"body":"Glycolysis\\nKrebs cyc',
    );
    seedDrafts(services, [createDraft()]);
    return renderApp({ services });
  }

  test('does not hide the others', async () => {
    await renderWithCorruptDraft();
    expect(screen.getByText('Unsaved recording')).toBeOnTheScreen();
  });

  test('can be opened as raw text', async () => {
    await renderWithCorruptDraft();
    await pressButton('Details');
    await pressButton('Open what is left');
    expect(getBodyInput()).toHaveDisplayValue(/Glycolysis\sKrebs cyc/);
  });

  test('is not reported again after "Hide this message"', async () => {
    const services = await renderWithCorruptDraft();
    await pressButton('Details');
    await pressButton('Hide this message');
    await relaunchApp(services);
    expect(screen.queryByText(/damaged/)).toBeNull();
  });
});
