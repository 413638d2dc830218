import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import ConfirmSheet from './ConfirmSheet';
import {useAppNavigation} from './useAppNavigation';

interface Props {
  hasChanges: boolean;
  title: string;
  dismissLabel: string;
}

/** Asks for confirmation before the screen is removed while it `hasChanges`. */
const DiscardGuard = ({
  hasChanges,
  title,
  dismissLabel,
}: Props): React.JSX.Element | null => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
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
      title={title}
      confirmButton={{
        label: t('common.discard'),
        variant: 'danger',
        onPress: leaveScreen,
      }}
      dismissLabel={dismissLabel}
      onClose={closeSheet}
    />
  );
};

export default DiscardGuard;
