import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Needs no navigator, so it can replace the whole app. */
const FailureScreen = ({
  onRetry,
  children,
}: PropsWithChildren<{onRetry(): unknown}>): React.JSX.Element => {
  const {t} = useTranslation();
  return (
    <Screen>
      <View style={styles.centered}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.crashTitle')}
          message={t('common.crashHint')}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
        {children}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  centered: {flex: 1, justifyContent: 'center'},
});

export default FailureScreen;
