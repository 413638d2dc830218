import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useSession} from '../../contexts/SessionContext';

const SignOutButton = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {signOut} = useRuntime();
  const {isTemporary} = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label={t('auth.signOut')}
        onPress={isTemporary ? signOut : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('auth.signOutTitle')}
          message={t('auth.signOutMessage')}
          confirmButton={{label: t('auth.signOut'), onPress: signOut}}
          dismissLabel={t('auth.staySignedIn')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default SignOutButton;
