import type {ClassSession} from '@chalkspot/core/classes/records';
import {countSpotsLeft} from '@chalkspot/core/classes/rules';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ProgressBar from '../../components/ProgressBar';
import StatusPill from '../../components/StatusPill';
import Text from '../../components/Text';
import TagRow from './TagRow';

const ClassCapacity = ({
  session,
}: {
  session: ClassSession;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const {capacity, bookedCount, waitlistCount} = session;
  const spotsLeft = t('classes.spotsLeft', {count: countSpotsLeft(session)});
  return (
    <>
      <ProgressBar
        label={t('classes.spotsTaken')}
        value={bookedCount}
        maxValue={capacity}
      />
      <TagRow>
        <Text style={styles.spotsLeft}>
          {t('classes.spotsLeftOfCapacity', {spotsLeft, capacity})}
        </Text>
        {waitlistCount > 0 && (
          <StatusPill
            tone="info"
            label={t('classes.waitlistLength', {length: waitlistCount})}
          />
        )}
      </TagRow>
    </>
  );
};

const styles = StyleSheet.create({
  spotsLeft: {flexGrow: 1},
});

export default ClassCapacity;
