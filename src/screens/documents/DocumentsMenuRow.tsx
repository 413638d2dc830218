import {useTranslation} from 'react-i18next';
import MenuRow from '../../components/MenuRow';
import {useAppNavigation} from '../../components/useAppNavigation';

const DocumentsMenuRow = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <MenuRow
      icon="file-document-outline"
      label={t('documents.title')}
      onPress={() => navigate('Documents')}
    />
  );
};

export default DocumentsMenuRow;
