import { cacheReturnedUser, type CurrentUser } from './accountsApi';
import { api } from './api';
import type { Schemas } from './types';

type CodeSent = Schemas['CodeSentResponse'];

export const {
  useChangePasswordMutation,
  useDeleteMeMutation,
  useRequestEmailChangeMutation,
  useRequestPhoneChangeMutation,
  useSetAvatarMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    setAvatar: build.mutation<CurrentUser, Schemas['AvatarChange']>({
      query: data => ({ url: '/me/avatar', method: 'PUT', data }),
      onQueryStarted: cacheReturnedUser,
    }),
    changePassword: build.mutation<void, Schemas['PasswordChange']>({
      query: data => ({ url: '/me/password', method: 'PUT', data }),
    }),
    requestEmailChange: build.mutation<CodeSent, Schemas['EmailChange']>({
      query: data => ({ url: '/me/email-change', method: 'POST', data }),
    }),
    requestPhoneChange: build.mutation<CodeSent, Schemas['PhoneChange']>({
      query: data => ({ url: '/me/phone-change', method: 'POST', data }),
    }),
    deleteMe: build.mutation<void, Schemas['PasswordConfirmation']>({
      query: data => ({ url: '/me', method: 'DELETE', data }),
    }),
  }),
});
