import { useState, type ReactElement } from 'react';

import {
  confirmReset,
  requestReset,
} from '@/domain/account-settings/contracts';
import { PASSWORD_RULE } from '@/domain/accounts/fields';
import { call } from '@/infrastructure/api/call';
import { acceptTokens } from '@/infrastructure/session/lifecycle';
import { ActionButton, Column, Notice, Page, showSnack, Txt } from '@/ui';

import { FormField } from '../shared/form-field';
import { RefusalNotice } from '../shared/refusal-notice';
import { useAction } from '../shared/use-action';
import { useApiForm } from '../shared/use-api-form';

function NewPasswordStep({
  username,
  onChangeUsername,
}: {
  username: string;
  onChangeUsername: () => void;
}): ReactElement {
  const form = useApiForm(
    confirmReset.body,
    { username, code: '', password: '' },
    async (body) =>
      acceptTokens(await call(confirmReset, { body }), {
        passwordChanged: true,
      }),
  );
  const resend = useAction(async () => {
    await call(requestReset, { body: { username } });
    showSnack('If that username is registered, a new code is on its way.');
  });
  return (
    <>
      <Notice
        icon="mail-outline"
        title="Check your email"
        text={`If ${username} is registered, we sent a code to the email address on that account. It works for 10 minutes.`}
      />
      <FormField
        form={form}
        name="code"
        label="One-time code"
        kind="code"
        next="password"
      />
      <FormField
        form={form}
        name="password"
        label="New password"
        kind="newPassword"
        hint={PASSWORD_RULE}
      />
      <Txt look="detail">
        A new password signs you out on every other device.
      </Txt>
      <RefusalNotice refusal={form.refusal ?? resend.refusal} />
      <ActionButton
        label="Set password and sign in"
        busy={form.busy}
        onPress={form.submit}
      />
      <Column>
        <ActionButton
          label="Send a new code"
          kind="quiet"
          busy={resend.busy}
          onPress={resend.run}
        />
        <ActionButton
          label="Change the username"
          kind="quiet"
          onPress={onChangeUsername}
        />
      </Column>
    </>
  );
}

export function ResetPasswordPage(): ReactElement {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useApiForm(
    requestReset.body,
    { username: '' },
    async (body, { username }) => {
      await call(requestReset, { body });
      setSentTo(username);
    },
  );
  return (
    <Page title="Reset password">
      {sentTo ? (
        <NewPasswordStep
          username={sentTo}
          onChangeUsername={() => setSentTo(null)}
        />
      ) : (
        <>
          <Txt>Enter your username and we will email you a one-time code.</Txt>
          <FormField
            form={form}
            name="username"
            label="Username"
            kind="username"
          />
          <RefusalNotice refusal={form.refusal} />
          <ActionButton
            label="Send code"
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      )}
    </Page>
  );
}
