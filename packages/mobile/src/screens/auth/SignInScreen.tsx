// The first step of sign-in: the phone number. The server parses every spelling of it.
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  AppText,
  BrandMark,
  Button,
  Column,
  Icon,
  Illustration,
  Notice,
  Row,
  Screen,
  TextField,
} from '../../components/ui';
import { useSessionStatus } from '../../context/SessionContext';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useRequestCode } from '../../hooks/useSignIn';
import type { AuthScreenProps } from '../../navigation/parameters';
import { parseApiError } from '../../services/apiError';
import { getSignInErrorMessage } from '../../services/signInErrors';
import { t } from '../../strings';
import { spacing } from '../../theme';

/** Below this height the header shrinks, so that the field and its error need no scrolling. */
const SHORT_WINDOW_HEIGHT = 700;
const ILLUSTRATION_WIDTHS = { short: 150, regular: 280 };

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { endReason } = useSessionStatus();
  const hasEndNotice = endReason === 'revoked' || endReason === 'deleted';
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  // The illustration would push the field under the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  const [phone, setPhone] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const requestCode = useRequestCode({
    onSuccess: sentCode => navigation.navigate('VerifyCode', sentCode),
    onError: error => {
      const { code, retryAfterSeconds } = parseApiError(error);
      if (code === 'code_resend_too_soon') {
        // The code that was just sent is still valid.
        navigation.navigate('VerifyCode', { phone, resendAfterSeconds: retryAfterSeconds ?? 0 });
      } else {
        setErrorMessage(getSignInErrorMessage(error));
      }
    },
  });
  const canRetry =
    requestCode.isError && parseApiError(requestCode.error).code === 'sms_unavailable';

  function submitPhone(): void {
    const isEmpty = phone.trim() === '';
    setErrorMessage(isEmpty ? t('auth.phone.required') : undefined);
    if (!isEmpty) {
      requestCode.mutate({ body: { phone } });
    }
  }

  return (
    <Screen
      footer={
        <Button
          label={t(canRetry ? 'common.retry' : 'auth.phone.submit')}
          isLoading={requestCode.isPending}
          onPress={submitPhone}
        />
      }
    >
      <Row gap="sm" style={styles.brand}>
        <BrandMark size={40} />
        <AppText variant="title">{t('common.appName')}</AppText>
      </Row>
      {hasEndNotice && (
        <Notice
          tone={endReason === 'revoked' ? 'warning' : 'success'}
          message={t(`auth.sessionEnded.${endReason}`)}
        />
      )}
      {!isKeyboardVisible && !(isShort && hasEndNotice) && (
        <Column align="center">
          <Illustration name="shuttle" width={ILLUSTRATION_WIDTHS[isShort ? 'short' : 'regular']} />
        </Column>
      )}
      <Column gap="xs">
        <AppText variant={isShort ? 'title' : 'display'} role="heading">
          {t('auth.headline')}
        </AppText>
        <AppText color="textSecondary">{t('auth.tagline')}</AppText>
      </Column>
      <TextField
        label={t('auth.phone.label')}
        placeholder={t('auth.phone.placeholder')}
        hint={t('auth.phone.hint')}
        error={errorMessage}
        value={phone}
        onChangeText={text => {
          setPhone(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitPhone}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        isLeftToRight
      />
      <Row gap="sm">
        <Icon icon={BadgeCheck} size={18} color="accent" />
        <AppText variant="caption" color="textSecondary" style={styles.disclosure}>
          {t('auth.disclosure')}
        </AppText>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { paddingTop: spacing.lg }, disclosure: { flex: 1 } });
