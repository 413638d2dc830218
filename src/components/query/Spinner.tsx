import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';

const Spinner = (): React.JSX.Element => {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: {padding: spacing.xl},
});

export default Spinner;
