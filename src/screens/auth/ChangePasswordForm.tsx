import {authRoutes, MIN_PASSWORD_LENGTH} from '@chalkspot/core/auth/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {describeError, hasErrorCode} from '../../api/errors';
import Button from '../../components/Button';
import PasswordField from '../../components/PasswordField';
import {useToast} from '../../contexts/ToastContext';
import {useChangePassword} from '../../queries/auth';

const ChangePasswordForm = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {showToast, showErrorToast} = useToast();
  const {control, handleSubmit, reset, setError, setFocus} = useForm({
    resolver: zodResolver(authRoutes.changePassword.body),
    defaultValues: {currentPassword: '', newPassword: ''},
  });
  const {mutateAsync} = useChangePassword(error => {
    if (hasErrorCode(error, 'wrong_password')) {
      setError(
        'currentPassword',
        {message: describeError(error, t)},
        {shouldFocus: true},
      );
    } else {
      showErrorToast(error);
    }
  });

  const changePassword = handleSubmit(async body => {
    await mutateAsync({body});
    reset();
    Keyboard.dismiss();
    showToast({tone: 'good', message: t('auth.security.passwordChanged')});
  });

  return (
    <>
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('auth.security.currentPassword')}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('auth.security.newPassword')}
        hint={t('auth.security.newPasswordHint', {
          minLength: MIN_PASSWORD_LENGTH,
        })}
        autoComplete="new-password"
      />
      <Button
        label={t('auth.security.changePassword')}
        needsConnection
        onPress={changePassword}
      />
    </>
  );
};

export default ChangePasswordForm;
