import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import {useBottomPadding} from '../../components/useBottomPadding';
import {usePendingAction} from '../../components/usePendingAction';
import {useSession} from '../../contexts/SessionContext';
import {useToast} from '../../contexts/ToastContext';
import type {ScreenProps} from '../../routes';

const PdfViewer = ({route}: ScreenProps<'PdfViewer'>): React.JSX.Element => {
  const {t} = useTranslation();
  const {title, file} = route.params;
  const {PdfView, files} = useSession().services;
  const {showErrorToast} = useToast();
  const paddingBottom = useBottomPadding();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const sharing = usePendingAction(() =>
    files.shareFile(file).catch(showErrorToast),
  );
  return (
    <Screen
      title={title}
      headerRight={
        <IconButton
          icon="share-variant-outline"
          label={t('documents.share')}
          onPress={sharing.runAction}
        />
      }>
      {isUnreadable ? (
        <EmptyState
          icon="file-alert-outline"
          title={t('documents.unreadableTitle')}
          message={t('documents.unreadableMessage')}
        />
      ) : (
        <View style={[styles.pages, {paddingBottom}]}>
          <PdfView file={file} onError={() => setIsUnreadable(true)} />
        </View>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  pages: {flex: 1},
});

export default PdfViewer;
