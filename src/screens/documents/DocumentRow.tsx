import {
  buildDocumentFileName,
  documentRoutes,
  type MemberDocument,
} from '@chalkspot/core/documents/contract';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import {useIsLargeText} from '../../components/useIsLargeText';
import {usePendingAction} from '../../components/usePendingAction';
import {formatFullDate} from '../../i18n/format';
import {colors} from '../../theme';
import {useOpenPdf} from './useOpenPdf';

const DocumentRow = ({
  document: {id, title, issuedAt},
}: {
  document: MemberDocument;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const openPdf = useOpenPdf(documentRoutes.downloadDocument, title);
  const {isPending, runAction} = usePendingAction(() =>
    openPdf.mutateAsync({
      input: {params: {id}},
      fileName: buildDocumentFileName(title),
    }),
  );
  return (
    <ListRow
      leading={!isLargeText && <IconTile icon="file-document-outline" />}
      title={title}
      subtitle={t('documents.issuedOn', {
        date: formatFullDate(issuedAt),
      })}
      trailing={
        isPending ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.primary}
          />
        ) : (
          <Icon name="tray-arrow-down" />
        )
      }
      onPress={runAction}
    />
  );
};

export default DocumentRow;
