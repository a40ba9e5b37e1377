import { api } from './api';
import type { Schemas } from './types';

const bannersApi = api.injectEndpoints({
  endpoints: build => ({
    listBanners: build.query<Schemas['BannerList'], void>({
      query: () => ({ url: '/banners' }),
    }),
  }),
});

export const { useListBannersQuery } = bannersApi;
