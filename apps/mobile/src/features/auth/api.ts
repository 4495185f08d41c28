import type { BankConnection, Loan } from '@mortgage-review/core';

import { api } from '@/shared/lib/api';
import { codeSent } from '@/shared/lib/session';

export const { useRequestCodeMutation, useVerifyCodeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<void, { email: string }>({
      query: (body) => ({ url: '/auth/code', method: 'POST', body }),
      onQueryStarted: ({ email }, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          () => void dispatch(codeSent({ email, sentAt: Date.now() })),
          () => undefined,
        ),
    }),
    verifyCode: build.mutation<{ token: string; isNewcomer: boolean }, { email: string; code: string }>({
      async queryFn(body, _call, _options, send) {
        const verified = await send({ url: '/auth/verify', method: 'POST', body });
        if (verified.error) return { error: verified.error };

        // The code is spent, so from here no failure may cost the token.
        const { token } = verified.data as { token: string };
        const read = async <Item>(url: string) =>
          (await send({ url, headers: { Authorization: `Bearer ${token}` } })).data as Item[] | undefined;
        const [loans, banks] = await Promise.all([
          read<Loan>('/loans'),
          read<BankConnection>('/connections'),
        ]);
        const isNewcomer = loans?.length === 0 && !banks?.some(({ status }) => status === 'active');
        return { data: { token, isNewcomer } };
      },
    }),
  }),
});
