import {buildOverview} from '@chalkspot/core/workouts/results';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import QueryView from '../../../components/query/QueryView';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import {useWorkout} from '../../../queries/workouts';
import type {ScreenProps} from '../../../routes';
import {colors} from '../../../theme';
import {formatWorkoutDate, getWorkoutTitle} from '../format';
import SyncNotice from '../SyncNotice';
import {useWorkoutStarter} from '../useWorkoutStarter';
import WorkoutStats from '../WorkoutStats';
import WorkoutEntries from './WorkoutEntries';

const WorkoutDetail = ({
  route: {
    params: {id},
  },
}: ScreenProps<'WorkoutDetail'>): React.JSX.Element => {
  const {t} = useTranslation();
  const {query, workout} = useWorkout(id);
  const {startRepeat, startCorrection} = useWorkoutStarter();
  return (
    <Screen
      title={getWorkoutTitle(t, workout?.title)}
      headerRight={
        workout && (
          <IconButton
            icon="pencil-outline"
            label={t('workouts.detail.edit')}
            onPress={() => startCorrection(workout)}
          />
        )
      }>
      {workout === null ? (
        <EmptyState
          icon="trash-can-outline"
          title={t('workouts.detail.deleted')}
          message={t('workouts.detail.deletedHint')}
        />
      ) : (
        <QueryView query={{...query, data: workout}}>
          {content => (
            <>
              <Text color={colors.textMuted} isCentered>
                {formatWorkoutDate(content.date)}
              </Text>
              <WorkoutStats overview={buildOverview(content)} />
              <SyncNotice workoutId={id} />
              <Button
                icon="repeat"
                label={t('workouts.detail.repeat')}
                onPress={() => startRepeat(content)}
              />
              <WorkoutEntries workout={content} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
};

export default WorkoutDetail;
