// The second step of sign-in: the one-time code, with its resend timer and the lock.
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { CodeField } from '../../components/auth/CodeField';
import { AppText, Button, Column, Notice, Screen } from '../../components/ui';
import { formatCountdown } from '../../helpers/durations';
import { CODE_LENGTH } from '../../helpers/signInCode';
import { formatPhone } from '../../helpers/text';
import { useCooldown } from '../../hooks/useCooldown';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import type { AuthScreenProps } from '../../navigation/parameters';
import { parseApiError } from '../../services/apiError';
import { getErrorMessage } from '../../services/errorMessages';
import { getSignInErrorMessage } from '../../services/signInErrors';
import { showToast } from '../../services/toast';
import { t } from '../../strings';

export function VerifyCodeScreen({ navigation, route }: AuthScreenProps<'VerifyCode'>) {
  const { phone, resendAfterSeconds } = route.params;
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>(null);
  const [cooldownSeconds, startCooldown] = useCooldown(resendAfterSeconds);

  const errorCode = error ? parseApiError(error).code : null;
  const hasLockError = errorCode === 'sign_in_locked';
  const isLocked = hasLockError && cooldownSeconds > 0;
  const isCodeRefused = errorCode === 'code_incorrect' || errorCode === 'code_expired';

  function handleError(requestError: unknown): void {
    const { field, retryAfterSeconds } = parseApiError(requestError);
    setError(requestError);
    if (retryAfterSeconds) {
      startCooldown(retryAfterSeconds);
    }
    // After a connection failure the typed code is still good, so it stays.
    if (field === 'code' || retryAfterSeconds) {
      setCode('');
    }
  }

  const verifyCode = useVerifyCode(handleError);
  const resendCode = useRequestCode({
    onSuccess: sentCode => {
      setError(null);
      setCode('');
      startCooldown(sentCode.resendAfterSeconds);
      showToast(t('auth.code.resent'));
    },
    onError: handleError,
  });

  function submitCode(typedCode: string): void {
    if (!verifyCode.isPending) {
      setError(null);
      verifyCode.mutate({ body: { phone, code: typedCode } });
    }
  }

  function handleCodeChange(typedCode: string): void {
    setCode(typedCode);
    setError(null);
    if (typedCode.length === CODE_LENGTH && typedCode !== code) {
      submitCode(typedCode);
    }
  }

  return (
    <Screen
      title={t('auth.code.title')}
      footer={
        <Button
          label={t('auth.code.submit')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Column gap="none">
        <AppText color="textSecondary">{t('auth.code.sentTo')}</AppText>
        <AppText variant="title">{formatPhone(phone)}</AppText>
      </Column>
      <CodeField
        value={code}
        onChange={handleCodeChange}
        hasError={isCodeRefused}
        isDisabled={isLocked}
      />
      {isLocked && (
        <Notice tone="danger" icon={Lock} message={getSignInErrorMessage(error, cooldownSeconds)} />
      )}
      {errorCode !== null && !hasLockError && (
        <AppText variant="caption" color="danger" role="alert">
          {getErrorMessage(error)}
        </AppText>
      )}
      <Column gap="xs">
        {cooldownSeconds > 0 ? (
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('auth.code.resendIn', { time: formatCountdown(cooldownSeconds) })}
          </AppText>
        ) : (
          <Button
            variant="tinted"
            label={t('auth.code.resend')}
            isLoading={resendCode.isPending}
            onPress={() => resendCode.mutate({ body: { phone } })}
          />
        )}
        <Button variant="plain" label={t('auth.code.changePhone')} onPress={navigation.goBack} />
      </Column>
    </Screen>
  );
}
