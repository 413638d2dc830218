import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import {useSession} from '../../../contexts/SessionContext';
import type {ScreenProps} from '../../../routes';
import DraftEditor from '../editor/DraftEditor';
import {getWorkoutTitle} from '../format';
import {useWorkoutStarter} from '../useWorkoutStarter';
import FinishButton from './FinishButton';
import LoggerStatus from './LoggerStatus';
import RestBar from './RestBar';

/** Shown when a rest alert is tapped after its workout has ended. */
const NoOpenWorkout = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {startBlank} = useWorkoutStarter();
  return (
    <EmptyState
      icon="dumbbell"
      title={t('workouts.logger.closedTitle')}
      message={t('workouts.logger.closedHint')}
      action={{label: t('workouts.start.blank'), onPress: startBlank}}
    />
  );
};

const WorkoutLogger = ({
  navigation,
}: ScreenProps<'WorkoutLogger'>): React.JSX.Element => {
  const {t} = useTranslation();
  const store = useSession().workouts.drafts.active;
  const title = useStore(store, ({draft}) => draft?.title);
  const startedAt = useStore(store, ({draft}) => draft?.startedAt);
  const hasDraft = startedAt !== undefined;
  // Finish and Discard also clear the draft, while this screen is sliding away.
  const [hadDraftOnMount] = useState(hasDraft);
  return (
    <Screen
      title={getWorkoutTitle(t, title)}
      headerLeft={
        <IconButton
          icon="chevron-down"
          label={t('workouts.logger.minimize')}
          onPress={navigation.goBack}
        />
      }
      headerRight={hasDraft && <FinishButton />}>
      {hasDraft && (
        <>
          <LoggerStatus startedAt={startedAt} />
          <DraftEditor slot="active" />
          <RestBar />
        </>
      )}
      {!hasDraft && !hadDraftOnMount && <NoOpenWorkout />}
    </Screen>
  );
};

export default WorkoutLogger;
