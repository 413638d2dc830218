import {useTranslation} from 'react-i18next';
import MenuRow from '../../components/MenuRow';
import {useAppNavigation} from '../../components/useAppNavigation';

const BillingMenuRow = (): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="wallet-outline"
      label={t('billing.title')}
      onPress={() => navigation.navigate('Billing')}
    />
  );
};

export default BillingMenuRow;
