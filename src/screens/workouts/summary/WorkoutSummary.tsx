import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SectionHeader from '../../../components/SectionHeader';
import {useBottomPadding} from '../../../components/useBottomPadding';
import {joinDetails} from '../../../i18n/format';
import {useExercises} from '../../../queries/workouts';
import type {ScreenProps} from '../../../routes';
import {formatLift, getExerciseName} from '../format';
import SyncNotice from '../SyncNotice';
import WorkoutStats from '../WorkoutStats';
import ChangePill from './ChangePill';
import NewRecords from './NewRecords';

const WorkoutSummary = ({
  route,
  navigation,
}: ScreenProps<'WorkoutSummary'>): React.JSX.Element => {
  const {t} = useTranslation();
  const paddingBottom = useBottomPadding();
  const {exercises} = useExercises();
  const {overview, exercises: reports} = route.params.report;
  const hasComparison = reports.some(report => report.previousTopLift);
  return (
    <Screen title={t('workouts.summary.title')} headerLeft={null}>
      <ScrollContent>
        <NewRecords reports={reports} />
        <WorkoutStats overview={overview} />
        <SyncNotice workoutId={overview.id} />
        <SectionHeader
          title={t('workouts.summary.exercises')}
          detail={
            hasComparison ? t('workouts.summary.againstLastTime') : undefined
          }
        />
        {reports.map(report => (
          <ListRow
            key={report.exerciseId}
            isTinted
            title={getExerciseName(t, exercises, report.exerciseId)}
            subtitle={joinDetails(
              t('workouts.setCount', {count: report.setCount}),
              t('workouts.summary.topSet', {
                lift: formatLift(t, report.topLift),
              }),
            )}
            trailing={<ChangePill report={report} />}
          />
        ))}
      </ScrollContent>
      <View style={{paddingBottom}}>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </View>
    </Screen>
  );
};

export default WorkoutSummary;
