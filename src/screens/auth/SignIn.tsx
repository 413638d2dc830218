import {
  accountKeySchema,
  credentialsSchema,
} from '@chalkspot/core/auth/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Logo from '../../components/Logo';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import {usePendingAction} from '../../components/usePendingAction';
import {useRuntime} from '../../contexts/RuntimeContext';
import {colors, spacing} from '../../theme';
import {useSignIn} from './useSignIn';

const SignIn = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {startSession} = useRuntime();
  const {notice, signIn, requestPasswordReset} = useSignIn();
  const {control, handleSubmit, setFocus, trigger, getValues, clearErrors} =
    useForm({
      resolver: zodResolver(credentialsSchema),
      defaultValues: {gymCode: '', email: '', password: ''},
    });
  const submission = usePendingAction(handleSubmit(signIn));
  const lapsedAccount = notice?.lapsedAccount;

  const submitPasswordReset = async (): Promise<void> => {
    clearErrors('password');
    if (await trigger(['gymCode', 'email'], {shouldFocus: true})) {
      await requestPasswordReset(accountKeySchema.parse(getValues()));
    }
  };

  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo size={84} />
          <Text variant="display" role="heading" color={colors.primary}>
            {t('common.appName')}
          </Text>
          <Text color={colors.textMuted} isCentered>
            {t('auth.tagline')}
          </Text>
        </View>
        <TextField
          control={control}
          name="gymCode"
          label={t('auth.gymCode')}
          placeholder={t('auth.gymCodeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
        <TextField
          control={control}
          name="email"
          label={t('auth.email')}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submission.runAction}
        />
        <View style={styles.actions}>
          {notice && <Notice tone={notice.tone} message={notice.message} />}
          {lapsedAccount && (
            <Button
              variant="secondary"
              label={t('auth.viewReadOnly')}
              onPress={() => startSession(lapsedAccount)}
            />
          )}
          <Button
            label={t('auth.signIn')}
            needsConnection
            isBusy={submission.isPending}
            onPress={submission.runAction}
          />
          <Button
            variant="text"
            isCompact
            needsConnection
            label={t('auth.forgotPassword')}
            onPress={submitPasswordReset}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  brand: {alignItems: 'center', gap: spacing.gap, paddingBottom: spacing.xl},
  actions: {gap: spacing.gap, paddingTop: spacing.lg},
});

export default SignIn;
