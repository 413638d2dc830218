import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import {useSignOutAllDevices} from '../../queries/auth';
import ChangePasswordForm from './ChangePasswordForm';

const Security = (): React.JSX.Element => {
  const {t} = useTranslation();
  const signOutAll = useSignOutAllDevices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen title={t('auth.security.title')}>
      <ScrollContent>
        <SectionHeader title={t('auth.password')} />
        <ChangePasswordForm />
        <SectionHeader title={t('auth.security.devices')} />
        <Text variant="caption">{t('auth.security.devicesHint')}</Text>
        <Button
          variant="secondary"
          label={t('auth.security.signOutAll')}
          needsConnection
          onPress={() => setIsConfirming(true)}
        />
      </ScrollContent>
      {isConfirming && (
        <ConfirmSheet
          title={t('auth.security.signOutAllTitle')}
          message={t('auth.security.signOutAllMessage')}
          confirmButton={{
            label: t('auth.signOut'),
            variant: 'danger',
            needsConnection: true,
            onPress: () => signOutAll.mutateAsync({}),
          }}
          dismissLabel={t('auth.staySignedIn')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
};

export default Security;
