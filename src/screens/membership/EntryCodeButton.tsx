import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useEntryCodeQuery} from '../../queries/entryCode';

/** Prefetches the code while it is on screen, so that Entry code opens with one. */
const EntryCodeButton = ({
  canEnter,
}: {
  canEnter: boolean;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  useEntryCodeQuery(useIsFocused() && canEnter);
  return (
    <Button
      isCompact
      icon="qrcode"
      label={t('membership.entry.title')}
      onPress={() => navigation.navigate('EntryCode')}
    />
  );
};

export default EntryCodeButton;
