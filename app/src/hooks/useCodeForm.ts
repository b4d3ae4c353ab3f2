import type { Session } from '@ecm/core/accounts';
import { readAddress } from '@ecm/core/connect';
import type { CodeParams } from '@navigation/routes/connect.routes';
import { forgetLinkCode, ownAddress } from '@platform/own-address';
import { useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '@store/hooks';
import { joinServer } from '@store/profiles.thunks';
import { useRef } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useAddressTest } from './useAddressTest';
import { useSchemaForm } from './useSchemaForm';
import { useSession } from './useSession';
import { useWhileShown } from './useWhileShown';

export interface CodeValues {
  address: string;
  code: string;
}

interface CodeFormOptions<Values, Output> {
  schema: z.ZodType<Output>;
  link: CodeParams;
  initial: Values;
  redeem(baseUrl: string, values: Output): Promise<Session>;
}

/** A form that trades a one-time code for a session, and saves the server's profile on the way. */
export function useCodeForm<
  Values extends object,
  Output extends CodeValues & { storeName?: string },
>({ schema, link, initial, redeem }: CodeFormOptions<Values, Output>) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const whileShown = useWhileShown();
  const { profile } = useSession();
  const linked = link?.address ?? (link?.code ? ownAddress() : undefined);
  const address = linked ?? profile?.baseUrl ?? ownAddress() ?? '';
  // A code works once, so a second try goes on with the session that the first one got.
  const redeemed = useRef(new Map<string, Session>()).current;

  const form = useSchemaForm(
    schema,
    { ...initial, address, code: link?.code ?? '' },
    async (values): Promise<void> => {
      const verdict = await test.pass(values.address);
      const key = `${verdict.baseUrl} ${values.code}`;
      const session = redeemed.get(key) ?? (await redeem(verdict.baseUrl, values));
      redeemed.set(key, session);
      forgetLinkCode();
      await dispatch(joinServer(verdict, session, values.storeName));
      whileShown(() => navigation.goBack());
    },
  );
  const control = form.control as unknown as Control<CodeValues>;
  const test = useAddressTest(useWatch({ control, name: 'address' }));
  const isLinked = Boolean(link?.code && readAddress(linked ?? '').baseUrl);
  return { form, server: { control, test, isLinked } };
}

export type CodeServer = ReturnType<typeof useCodeForm>['server'];
