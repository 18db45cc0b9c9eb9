import { useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import {
  Banner,
  Button,
  Divider,
  FormTextField,
  Logo,
  Row,
  Screen,
  Stack,
  Text,
} from '../components/common';
import { useLocale } from '../hooks/useLocale';
import { usePreferences } from '../hooks/usePreferences';
import { useServices } from '../hooks/useScope';
import { useAuthState, useSignIn } from '../hooks/useSignIn';
import { useStyles } from '../styles/SignInStyles';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;
const HEIGHT_OUTSIDE_HERO = 500;

export function SignInScreen({ navigation }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const { height } = useWindowDimensions();
  const { SignInFooter } = useServices();
  const { updatePreferences } = usePreferences();
  const { hasExpired } = useAuthState();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const { codeRequest, googleSignIn } = useSignIn({
    onCodeSent: (params) => navigation.navigate('Code', params),
  });
  const submitEmail = handleSubmit(({ email }) => codeRequest.run({ email: email.trim() }));

  return (
    <Screen
      isRoot
      hero={
        <Stack style={[styles.hero, { minHeight: height - HEIGHT_OUTSIDE_HERO }]}>
          <Logo size={104} />
          <Text variant="display" color="accent" role="heading">
            {t('common.appName')}
          </Text>
          <Text color="onHeader" align="center">
            {t('signIn.tagline')}
          </Text>
        </Stack>
      }
    >
      <Stack style={styles.form}>
        {hasExpired && <Banner tone="warning" message={t('signIn.expired')} />}
        <Button
          variant="secondary"
          icon="logo-google"
          label={t('signIn.google')}
          isLoading={googleSignIn.isPending}
          onPress={() => googleSignIn.run()}
        />
        <Row gap="md">
          <Stack grow>
            <Divider />
          </Stack>
          <Text variant="caption" color="muted">
            {t('signIn.or')}
          </Text>
          <Stack grow>
            <Divider />
          </Stack>
        </Row>
        <FormTextField
          control={control}
          name="email"
          label={t('signIn.email')}
          isLabelHidden
          placeholder={t('signIn.email')}
          icon="mail-outline"
          pattern={{ value: EMAIL_PATTERN, message: t('signIn.invalidEmail') }}
          maxLength={254}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitEmail}
        />
        <Button
          label={t('signIn.sendCode')}
          isLoading={codeRequest.isPending}
          onPress={submitEmail}
        />
        <Row wrap style={styles.links}>
          {['terms', 'privacy'].map((document) => (
            <Button
              key={document}
              variant="link"
              isCompact
              label={t(`legal.${document}.title`)}
              onPress={() => navigation.navigate('Legal', { document })}
            />
          ))}
          <Button
            variant="link"
            isCompact
            label={t('signIn.otherLanguage')}
            onPress={() => updatePreferences({ language: language === 'el' ? 'en' : 'el' })}
          />
        </Row>
        {SignInFooter && <SignInFooter />}
      </Stack>
    </Screen>
  );
}
