import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import {useSession} from '../../contexts/SessionContext';
import {useToast} from '../../contexts/ToastContext';
import {useHealthState} from '../../queries/activity';
import {connectHealthData} from '../../tasks/activity/healthState';
import {colors, spacing} from '../../theme';

/** Says why no steps are being read, and offers the remedy. */
const HealthAccessCard = (): React.JSX.Element | null => {
  const {t} = useTranslation();
  const session = useSession();
  const {showToast, showErrorToast} = useToast();
  const query = useHealthState();
  const {health} = session.services;
  const app = t(`activity.health.appNames.${health.source}`);
  const settingsPath = t(`activity.health.settingsPaths.${health.source}`);
  const status = query.data?.status;

  const requestConnection = async (): Promise<void> => {
    if (!(await connectHealthData(session))) {
      showToast({tone: 'bad', message: t('activity.diskFull')});
    }
  };

  if (query.isError) {
    return (
      <Notice
        tone="warning"
        message={t('activity.health.readFailed', {app})}
        onPress={query.refetch}
      />
    );
  }
  if (status === undefined || status === 'connected') {
    return null;
  }
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t(`activity.health.${status}.title`)}
      </Text>
      <Text color={colors.textMuted}>
        {t(`activity.health.${status}.message`, {app, settingsPath})}
      </Text>
      {status !== 'unavailable' && (
        <View style={styles.actions}>
          {(status === 'notConnected' || status === 'notGranted') && (
            <Button
              isCompact
              label={t('activity.health.connect')}
              onPress={() => requestConnection().catch(showErrorToast)}
            />
          )}
          <Button
            isCompact
            variant="secondary"
            label={
              status === 'installRequired'
                ? t('activity.health.install', {app})
                : t('activity.health.openSettings')
            }
            onPress={() => health.openSettings().catch(showErrorToast)}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

export default HealthAccessCard;
