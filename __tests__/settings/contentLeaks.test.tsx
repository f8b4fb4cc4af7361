import { fireEventAsync, screen } from '@testing-library/react-native';
import axios, { type AxiosAdapter } from 'axios';
import { inspect } from 'node:util';
import { createAnalyticsAdapter } from '../../src/services/analytics/analyticsAdapter';
import { typeTitle } from '../../test/editorSteps';
import { recordText } from '../../test/recordingSteps';
import {
  advanceTime,
  openDeepLink,
  pressButton,
  renderApp,
  setForeground,
} from '../../test/renderApp';
import { importPages } from '../../test/scanSteps';
import { createTestServices } from '../../test/testServices';

const MARKER = 'zq7marker';
const CONSOLE_METHODS = [
  'debug',
  'error',
  'info',
  'log',
  'trace',
  'warn',
] as const;

/** Replaces every transport and console method with a spy. */
function captureOutput() {
  const sendRequest = jest.fn<
    ReturnType<AxiosAdapter>,
    Parameters<AxiosAdapter>
  >(async config => ({
    config,
    data: '',
    headers: {},
    status: 204,
    statusText: '',
  }));
  axios.defaults.adapter = sendRequest;
  Object.assign(globalThis, {
    fetch: sendRequest,
    WebSocket: sendRequest,
    XMLHttpRequest: sendRequest,
  });
  const logs = CONSOLE_METHODS.map(
    method => jest.spyOn(console, method).mock.calls,
  );
  return { requests: sendRequest.mock.calls, logs };
}

/** Puts `MARKER` in speech, a page, a title, a folder name, a search and two exports. */
async function runSession(analyticsEnabled: boolean) {
  const services = createTestServices();
  Object.assign(services.analytics, createAnalyticsAdapter(services.config));
  await renderApp({
    services,
    entitlement: 'active',
    settings: { analyticsEnabled },
  });

  await pressButton(/^Record/);
  await recordText(services, `Spoken ${MARKER}`);
  await pressButton('Add');
  await pressButton(/^Scan pages/);
  await importPages(services, [`Printed ${MARKER}`]);
  await typeTitle(`Title ${MARKER}`);

  await pressButton('Save');
  await pressButton('New folder');
  await fireEventAsync.changeText(screen.getByLabelText('Folder name'), MARKER);
  await pressButton('Create');
  await pressButton(`Save to ${MARKER}`);

  await openDeepLink('sayleaf://library');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Search notes'),
    MARKER,
  );
  await advanceTime(300);
  await pressButton(new RegExp(`^Title ${MARKER}`));

  for (const format of [/^Plain text/, /^PDF/]) {
    await pressButton('Export');
    await pressButton(format);
  }
  await pressButton('Share');
  await setForeground(services, false);
  return services;
}

test('note content reaches no analytics event, log or request', async () => {
  const output = captureOutput();
  const { shareSheet } = await runSession(true);

  // These two assertions show that the marker was in use and the capture works.
  expect(shareSheet.sharedTexts[0]).toContain(
    `Spoken ${MARKER}\n\nPrinted ${MARKER}`,
  );
  expect(
    output.requests.map(([{ data }]) => JSON.parse(data as string) as unknown),
  ).toMatchObject([
    {
      events: [
        { name: 'app_opened' },
        { name: 'recording_finished' },
        { name: 'scan_finished' },
        { name: 'note_saved' },
        { name: 'note_exported' },
        { name: 'note_exported' },
      ],
    },
  ]);
  const serializedOutput = inspect(output, {
    depth: null,
    maxArrayLength: null,
    maxStringLength: null,
  });
  expect(serializedOutput.toLowerCase()).not.toContain(MARKER);
});

test('with analytics off there is no request at all', async () => {
  const { requests } = captureOutput();
  await runSession(false);
  expect(requests).toEqual([]);
});
