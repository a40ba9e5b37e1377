import { api } from './api';
import type { Schemas } from './types';

export const { useGetLegalDocumentsQuery } = api.injectEndpoints({
  endpoints: build => ({
    getLegalDocuments: build.query<Schemas['LegalDocuments'], void>({
      query: () => ({ url: '/legal' }),
    }),
  }),
});
