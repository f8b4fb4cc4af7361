import { baseApi } from '../store/baseApi';
import type { StoreServices } from '../store/types';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';
import { createPlans, type Plan } from './plans';

export const PRODUCTS_TIMEOUT_MS = 20_000;

export const { useGetPlansQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getPlans: build.query<Plan[], void>({
      async queryFn(_argument, { extra }) {
        const { billing } = extra as StoreServices;
        try {
          const products = await rejectAfterTimeout(
            billing.getProducts(),
            PRODUCTS_TIMEOUT_MS,
          );
          return { data: createPlans(products) };
        } catch {
          return { error: { code: 'Unavailable' } };
        }
      },
    }),
  }),
});
