import type { TranslatorCapabilities } from '../services/translator/types';
import { baseApi } from '../store/baseApi';
import type { StoreServices } from '../store/types';

export type TranslationFailure = 'offline' | 'notConfigured' | 'requestFailed';

type Availability =
  | { capabilities: TranslatorCapabilities; failure: null }
  | { capabilities: null; failure: TranslationFailure };

async function getAvailability({
  network,
  translator,
}: StoreServices): Promise<Availability> {
  try {
    if (!(await network.isConnected())) {
      return { capabilities: null, failure: 'offline' };
    }
    if (!translator.isConfigured) {
      return { capabilities: null, failure: 'notConfigured' };
    }
    return { capabilities: await translator.getCapabilities(), failure: null };
  } catch {
    return { capabilities: null, failure: 'requestFailed' };
  }
}

export const { useGetTranslationAvailabilityQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getTranslationAvailability: build.query<Availability, void>({
      queryFn: async (_argument, { extra }) => ({
        data: await getAvailability(extra as StoreServices),
      }),
      // Connectivity is checked each time that the sheet opens.
      keepUnusedDataFor: 0,
    }),
  }),
});
