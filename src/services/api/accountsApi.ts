import type { UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import type { Schemas } from './types';

export type CurrentUser = Schemas['CurrentUser'];
type CodeSent = Schemas['CodeSentResponse'];
type Session = Schemas['SessionResponse'];

const currentUserApi = api
  .enhanceEndpoints({ addTagTypes: ['Me'] })
  .injectEndpoints({
    endpoints: build => ({
      getMe: build.query<CurrentUser, void>({
        query: () => ({ url: '/me' }),
        providesTags: ['Me'],
      }),
    }),
  });

/** Replaces the cached result of GET /me, which saves a request. */
export function cacheCurrentUser(user: CurrentUser): UnknownAction {
  return currentUserApi.util.upsertQueryEntries([
    { endpointName: 'getMe', arg: undefined, value: user },
  ]);
}

type UserMutationLifecycle = {
  dispatch: (action: UnknownAction) => unknown;
  queryFulfilled: Promise<{ data: CurrentUser }>;
};

/** The `onQueryStarted` of a mutation that returns the user. Its caller reports a failure. */
export async function cacheReturnedUser(
  _body: unknown,
  { dispatch, queryFulfilled }: UserMutationLifecycle,
): Promise<void> {
  const result = await queryFulfilled.catch(() => null);
  if (result) {
    dispatch(cacheCurrentUser(result.data));
  }
}

export const accountsApi = currentUserApi.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation<Schemas['SignUpResponse'], Schemas['SignUpRequest']>(
      {
        query: data => ({ url: '/auth/sign-up', method: 'POST', data }),
      },
    ),
    signIn: build.mutation<Session, Schemas['SignInRequest']>({
      query: data => ({ url: '/auth/sign-in', method: 'POST', data }),
    }),
    requestPasswordReset: build.mutation<
      CodeSent,
      Schemas['PasswordResetRequest']
    >({
      query: data => ({ url: '/auth/password-reset', method: 'POST', data }),
    }),
    confirmPasswordReset: build.mutation<
      Session,
      Schemas['PasswordResetConfirmation']
    >({
      query: data => ({
        url: '/auth/password-reset/confirm',
        method: 'POST',
        data,
      }),
    }),
    requestEmailVerification: build.mutation<
      CodeSent,
      Schemas['EmailVerificationRequest']
    >({
      query: data => ({ url: '/me/email-verification', method: 'POST', data }),
      invalidatesTags: ['Me'],
    }),
    confirmEmailVerification: build.mutation<
      CurrentUser,
      Schemas['CodeConfirmation']
    >({
      query: data => ({
        url: '/me/email-verification/confirm',
        method: 'POST',
        data,
      }),
      onQueryStarted: cacheReturnedUser,
    }),
    requestPhoneVerification: build.mutation<
      CodeSent,
      Schemas['PhoneVerificationRequest']
    >({
      query: data => ({ url: '/me/phone-verification', method: 'POST', data }),
      invalidatesTags: ['Me'],
    }),
    confirmPhoneVerification: build.mutation<
      CurrentUser,
      Schemas['CodeConfirmation']
    >({
      query: data => ({
        url: '/me/phone-verification/confirm',
        method: 'POST',
        data,
      }),
      onQueryStarted: cacheReturnedUser,
    }),
    updateMe: build.mutation<CurrentUser, Schemas['ProfileUpdate']>({
      query: data => ({ url: '/me', method: 'PATCH', data }),
      onQueryStarted: cacheReturnedUser,
    }),
  }),
});

export const {
  useConfirmEmailVerificationMutation,
  useConfirmPasswordResetMutation,
  useConfirmPhoneVerificationMutation,
  useGetMeQuery,
  useRequestEmailVerificationMutation,
  useRequestPasswordResetMutation,
  useRequestPhoneVerificationMutation,
  useSignInMutation,
  useSignUpMutation,
  useUpdateMeMutation,
} = accountsApi;
