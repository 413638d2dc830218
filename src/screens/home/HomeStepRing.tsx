import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Touchable from '../../components/Touchable';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useActivity, useHealthState, useStepGoal} from '../../queries/activity';
import StepRing from '../activity/StepRing';

const HomeStepRing = (): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {todayTotals} = useActivity();
  const {stepGoal} = useStepGoal();
  const canConnect = useHealthState().data?.status === 'notConnected';
  return (
    <Touchable
      onPress={() => navigation.navigate('Activity')}
      style={styles.button}>
      <StepRing
        steps={todayTotals?.steps}
        goal={stepGoal}
        hint={canConnect ? t('activity.ring.connect') : undefined}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {alignSelf: 'center'},
});

export default HomeStepRing;
