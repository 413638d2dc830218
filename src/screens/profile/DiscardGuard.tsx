import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import {useAppNavigation} from '../../components/useAppNavigation';

/** Asks before the screen is left while it `hasChanges`. */
const DiscardGuard = ({
  hasChanges,
}: {
  hasChanges: boolean;
}): React.JSX.Element | null => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));
  if (!blockedAction) {
    return null;
  }
  const closeSheet = (): void => setBlockedAction(undefined);
  const leaveScreen = (): void => {
    closeSheet();
    navigation.dispatch(blockedAction);
  };
  return (
    <ConfirmSheet
      title={t('profile.discardTitle')}
      confirmButton={{
        label: t('profile.discard'),
        variant: 'danger',
        onPress: leaveScreen,
      }}
      dismissLabel={t('profile.keepEditing')}
      onClose={closeSheet}
    />
  );
};

export default DiscardGuard;
