import { baseApi } from '../store/baseApi';
import type { StoreServices } from '../store/types';
import { createPlans, type Plan } from './plans';

export const { useGetPlansQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getPlans: build.query<Plan[], void>({
      async queryFn(_argument, { extra }) {
        const { billing } = extra as StoreServices;
        try {
          return { data: createPlans(await billing.getProducts()) };
        } catch {
          return { error: { code: 'Unavailable' } };
        }
      },
    }),
  }),
});
