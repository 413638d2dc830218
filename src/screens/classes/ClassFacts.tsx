import type {ClassSession} from '@chalkspot/core/classes/records';
import {getClassEnd} from '@chalkspot/core/classes/rules';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import {joinDetails} from '../../i18n/format';
import {formatLabelledGymTime} from '../../i18n/gymTime';
import {useGymClock} from '../../queries/gymClock';
import {useGym} from '../../queries/gyms';
import {spacing} from '../../theme';
import {useClassText} from './useClassText';

const ClassFacts = ({session}: {session: ClassSession}): React.JSX.Element => {
  const {t} = useTranslation();
  const {timezone} = useGym();
  const {today} = useGymClock();
  const {formatDay, formatTime, getBranchName} = useClassText();
  return (
    <>
      <View style={styles.fact}>
        <Icon name="calendar-clock" />
        <Text variant="heading">
          {t('classes.time.range', {
            day: formatDay(session.date, today),
            start: formatTime(session.startsAt),
            end: formatLabelledGymTime(t, getClassEnd(session), timezone),
          })}
        </Text>
      </View>
      <View style={styles.fact}>
        <Icon name="map-marker-outline" />
        <Text>{getBranchName(session)}</Text>
      </View>
      <View style={styles.fact}>
        <Icon name="account-outline" />
        <Text>{joinDetails(session.coachName, session.category)}</Text>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
});

export default ClassFacts;
