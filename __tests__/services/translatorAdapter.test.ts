import { once } from 'node:events';
import { fetch as expoFetch } from 'expo/fetch';
import { createTranslatorAdapter } from '../../src/services/translator/translatorAdapter';
import {
  replyWithJson,
  startTranslationServer,
  type TranslationServer,
} from '../../test/translationServer';

// React Native's Request drops `redirect`, so on a phone only `init` can set it.
jest.mock('expo/fetch', () => ({
  fetch: jest.fn((request: Request, init?: RequestInit) =>
    globalThis.fetch(request, { redirect: 'follow', ...init }),
  ),
}));

let server: TranslationServer;

function createTranslator(translationApiKey: string | null = null) {
  return createTranslatorAdapter({
    translationUrl: server.url,
    translationApiKey,
  });
}

const translateHello = (signal?: AbortSignal) =>
  createTranslator().translate('Hello', 'en', 'es', signal);

beforeEach(async () => {
  server = await startTranslationServer();
  server.routes['/translate'] = replyWithJson({
    translatedText: '¡Hola! 你好',
  });
  server.routes['/languages'] = replyWithJson([
    { code: 'en', name: 'English', targets: ['en', 'es'] },
    { code: 'es', name: 'Spanish', targets: ['es'] },
  ]);
});

afterEach(() => {
  jest.useRealTimers();
  server.stopServer();
});

describe('translate', () => {
  test('resolves to the translated text', async () => {
    expect(await translateHello()).toBe('¡Hola! 你好');
  });

  test('posts only the text and the language codes', async () => {
    await createTranslator().translate('细胞 <b>', 'zh-TW', 'en-US');
    expect(server.requests).toEqual([
      {
        method: 'POST',
        url: '/translate',
        body: {
          q: '细胞 <b>',
          source: 'zh-Hant',
          target: 'en',
          format: 'text',
        },
      },
    ]);
  });

  test('neither sends nor stores cookies', async () => {
    await translateHello();
    expect(expoFetch).toHaveBeenLastCalledWith(
      expect.anything(),
      expect.objectContaining({ credentials: 'omit' }),
    );
  });

  test('sends a configured API key', async () => {
    await createTranslator('test-key').translate('Hello', 'en', 'es');
    expect(server.requests[0]?.body).toMatchObject({ api_key: 'test-key' });
  });

  test.each([400, 403, 429, 500])(
    'rejects status %i without a retry',
    async statusCode => {
      server.routes['/translate'] = replyWithJson({ error: 'No' }, statusCode);
      await expect(translateHello()).rejects.toThrow(String(statusCode));
      expect(server.requests).toHaveLength(1);
    },
  );

  test.each([
    ['an HTML page', '<html>Sign in to the campus network</html>'],
    ['truncated JSON', '{"translatedText": "Ho'],
    ['a missing translation', '{}'],
    ['an array of translations', '{"translatedText": ["Hola"]}'],
    ['a blank translation', '{"translatedText": " "}'],
  ])('rejects %s without quoting it', async (_name, body) => {
    server.routes['/translate'] = response => response.end(body);
    await expect(translateHello()).rejects.toThrow(
      new Error('The response to /translate is malformed.'),
    );
  });

  test.each([301, 302, 307, 308])(
    'does not follow redirect status %i',
    async statusCode => {
      server.routes['/translate'] = response =>
        response.writeHead(statusCode, { Location: '/elsewhere' }).end();
      await expect(translateHello()).rejects.toThrow(String(statusCode));
      expect(server.requests).toHaveLength(1);
    },
  );

  test('closes the connection when the signal is aborted', async () => {
    const controller = new AbortController();
    const result = Promise.allSettled([translateHello(controller.signal)]);
    const response = await server.waitForRequest('/translate');
    controller.abort();
    await once(response, 'close');
    expect(await result).toMatchObject([{ status: 'rejected' }]);
  });

  test('rejects after 20 s without a reply', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const handleRejection = jest.fn();
    translateHello().catch(handleRejection);
    await server.waitForRequest('/translate');
    await jest.advanceTimersByTimeAsync(19_999);
    expect(handleRejection).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleRejection).toHaveBeenCalled();
  });

  test('rejects after 20 s if reading the body never settles, as on Android', async () => {
    jest.useFakeTimers();
    const response = { status: 200, text: () => new Promise(() => {}) };
    jest.mocked(expoFetch).mockResolvedValueOnce(response as never);
    const result = Promise.allSettled([translateHello()]);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await result).toMatchObject([{ status: 'rejected' }]);
  });
});

describe('getCapabilities', () => {
  test('lists the languages that translate into another', async () => {
    const { languages } = await createTranslator().getCapabilities();
    expect(languages).toEqual([{ tag: 'en', targetTags: ['es'] }]);
  });

  test('rejects an empty language list', async () => {
    server.routes['/languages'] = replyWithJson([]);
    await expect(createTranslator().getCapabilities()).rejects.toThrow(
      'malformed',
    );
  });

  test.each([
    [5000, 5000],
    [50_000, 20_000],
    [-1, 20_000],
    [undefined, 20_000],
  ])(
    'charLimit %s limits a request to %i',
    async (charLimit, expectedLength) => {
      server.routes['/frontend/settings'] = replyWithJson({ charLimit });
      const { maxRequestLength } = await createTranslator().getCapabilities();
      expect(maxRequestLength).toBe(expectedLength);
    },
  );
});

test('a null translationUrl is reported as not configured', () => {
  const config = { translationUrl: null, translationApiKey: null };
  expect(createTranslatorAdapter(config).isConfigured).toBe(false);
});
