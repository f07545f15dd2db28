import { cleanTyped } from '@shiftpay/engine';
import { emailAddress, type Providers } from '@shiftpay/records/protocol';
import { useEffect, useState, type ReactElement } from 'react';

import type { Account, OtherOwnerChoice } from '../../backup/account';
import { codeOf } from '../../backup/api';
import type { Proof } from '../../backup/authProvider';
import { useBooks } from '../../books/books';
import { saveBackupFile } from '../../files/backupFile';
import { t } from '../../messages';
import { inOrder } from '../../messages/format';
import type { Store } from '../../store/store';
import { AppleButton } from '../../ui/AppleButton';
import { Button } from '../../ui/Button';
import { ask, confirmDelete } from '../../ui/dialog';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/notices';
import { Loading } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { showFailure, toast } from '../../ui/toast';
import { useOneAtATime } from '../../ui/useOneAtATime';
import { isSetUp, proofFrom } from './proofs';

function failureText(error: unknown): string {
  const code = codeOf(error);
  return code === 'wrong_code' ||
    code === 'too_many_tries' ||
    code === 'rate_limited' ||
    code === 'linked_elsewhere' ||
    code === 'bad_identity'
    ? t(`signIn.${code}`)
    : t('signIn.unavailable');
}

async function chooseForOtherOwner(store: Store): Promise<OtherOwnerChoice> {
  const choice = await ask({
    title: t('signIn.otherOwner'),
    body: t('signIn.otherOwnerBody'),
    choices: [
      ['copy', t('signIn.copy')],
      ['erase', t('signIn.exportAndErase'), 'danger'],
    ],
  });
  if (choice !== 'erase') return choice;
  // A share sheet does not say whether the file was kept.
  return (await saveBackupFile(store)) &&
    (await confirmDelete(t('signIn.fileKept'), t('erase.body')))
    ? choice
    : null;
}

function EmailSignIn({
  account,
  mode,
  signIn,
}: {
  account: Account;
  mode: Providers['email'];
  signIn: (proof: Proof) => Promise<void>;
}): ReactElement {
  const [{ typed, code }, setTexts] = useState({ typed: '', code: '' });
  const [sent, setSent] = useState<{ email: string; requestId: string } | null>(null);
  const [error, setError] = useState<string>();
  const oneAtATime = useOneAtATime();
  if (mode === 'off') return <Text variant="small">{t('signIn.emailOff')}</Text>;

  const send = oneAtATime(async () => {
    const email = emailAddress.safeParse(cleanTyped(typed)).data;
    setError(email ? undefined : t('signIn.badEmail'));
    if (email)
      await account.auth.mailCode(email).then(
        (requestId) => setSent({ email, requestId }),
        (failure) => showFailure(failureText(failure)),
      );
  });
  const verify = oneAtATime(async () => {
    const digits = cleanTyped(code).replace(/\D/g, '');
    if (!sent || digits.length !== 6) return setError(t('signIn.badCode'));
    return signIn({ provider: 'email', ...sent, code: digits }).catch((failure) =>
      (codeOf(failure) === 'wrong_code' ? setError : showFailure)(failureText(failure)),
    );
  });
  const back = (): void => {
    setSent(null);
    setError(undefined);
  };

  return sent ? (
    <>
      <Text>
        {mode === 'console'
          ? t('signIn.onConsole')
          : t('signIn.mailed', { email: inOrder(sent.email) })}
      </Text>
      <Field
        key="code"
        autoFocus
        label={t('signIn.code')}
        keypad="whole"
        autoComplete="one-time-code"
        value={code}
        error={error}
        onChangeText={(text) => setTexts({ typed, code: text })}
        onSubmitEditing={verify}
      />
      <Button label={t('signIn.verify')} onPress={verify} />
      <Button tone="plain" label={t('signIn.again')} onPress={back} />
    </>
  ) : (
    <>
      <Field
        key="email"
        label={t('signIn.email')}
        keypad="email"
        value={typed}
        error={error}
        onChangeText={(text) => setTexts({ typed: text, code: '' })}
        onSubmitEditing={send}
      />
      <Button label={t('signIn.send')} onPress={send} />
    </>
  );
}

export function SignIn({ account }: { account: Account }): ReactElement {
  const { store } = useBooks();
  const [providers, setProviders] = useState<Providers | 'failed' | null>(null);
  useEffect(() => {
    if (providers === null)
      account.auth.providers().then(setProviders, () => setProviders('failed'));
  }, [account, providers]);
  if (providers === null) return <Loading />;
  if (providers === 'failed') {
    return (
      <Notice mood="warn" text={t('signIn.unavailable')}>
        <Button label={t('retry')} onPress={() => setProviders(null)} />
      </Notice>
    );
  }

  const signIn = async (proof: Proof | null): Promise<void> => {
    if (proof && (await account.signIn(proof, () => chooseForOtherOwner(store))))
      toast({ text: t('signIn.done') });
  };
  // Not awaited: a window that was closed never answers, and the button must work again.
  const signInWith = (provider: 'apple' | 'google'): void =>
    void proofFrom(provider, providers, account.auth)
      .then(signIn)
      .catch((failure) => showFailure(failureText(failure)));
  return (
    <>
      <EmailSignIn account={account} mode={providers.email} signIn={signIn} />
      {(['apple', 'google'] as const).map((provider) => {
        const ProviderButton = provider === 'apple' ? AppleButton : Button;
        return isSetUp(provider, providers) ? (
          <ProviderButton
            key={provider}
            tone="quiet"
            label={t(`signIn.${provider}`)}
            onPress={() => signInWith(provider)}
          />
        ) : (
          <Button
            key={provider}
            disabled
            label={t(`signIn.${provider}.off`)}
            onPress={() => undefined}
          />
        );
      })}
    </>
  );
}
