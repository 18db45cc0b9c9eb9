import { useState } from 'react';

import { Button, IconText, Screen, Text, TextField } from '../components/common';
import { formatTimeLeft } from '../domain/countdown';
import { useLocale } from '../hooks/useLocale';
import { useNow } from '../hooks/useNow';
import { useSignIn } from '../hooks/useSignIn';
import { useToast } from '../hooks/useToast';
import { useStyles } from '../styles/CodeStyles';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;

export function CodeScreen({ route }) {
  const styles = useStyles();
  const { t, describeError } = useLocale();
  const { showSuccess } = useToast();
  const now = useNow(1000);
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(now + RESEND_DELAY_MS);
  const { codeRequest, codeVerification } = useSignIn({
    onCodeSent() {
      setCode('');
      setResendAt(Date.now() + RESEND_DELAY_MS);
      showSuccess(t('code.resent'));
    },
  });
  const verifyCode = (digits) => codeVerification.run({ ...route.params, code: digits });
  const error = codeVerification.argument?.code === code && codeVerification.error;

  function changeCode(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) verifyCode(digits);
  }

  return (
    <Screen
      title={t('code.title')}
      gap="lg"
      headerContent={
        <Text color="onHeader">{t('code.sentTo', { email: route.params.email })}</Text>
      }
    >
      <TextField
        label={t('code.label')}
        value={code}
        onChangeText={changeCode}
        error={error && describeError(error)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.codeInput}
      />
      <Button
        label={t('code.submit')}
        disabled={code.length < CODE_LENGTH}
        isLoading={codeVerification.isPending}
        onPress={() => verifyCode(code)}
      />
      <IconText icon="time-outline" color="muted">
        {t('code.hint')}
      </IconText>
      <Button
        variant="link"
        label={
          now < resendAt
            ? t('code.resendIn', { time: formatTimeLeft(resendAt, now) })
            : t('code.resend')
        }
        disabled={now < resendAt}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.run(route.params)}
      />
    </Screen>
  );
}
