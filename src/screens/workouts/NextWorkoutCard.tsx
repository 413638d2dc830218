import {isSetDone, listDraftSets} from '@chalkspot/core/workouts/draft';
import {
  findCurrentProgram,
  findNextDay,
} from '@chalkspot/core/workouts/programs';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useSession} from '../../contexts/SessionContext';
import {joinDetails} from '../../i18n/format';
import {usePrograms} from '../../queries/workouts';
import type {DraftState} from '../../stores/workouts/draftStore';
import {getWorkoutTitle} from './format';
import {useWorkoutStarter} from './useWorkoutStarter';

const selectProgress = ({
  draft,
}: DraftState): {doneCount: number; setCount: number} => {
  const sets = draft ? listDraftSets(draft) : [];
  return {
    doneCount: sets.filter(isSetDone).length,
    setCount: sets.length,
  };
};

/** Subscribes apart from its card, which stays mounted under the logger while sets are ticked. */
const DraftProgress = (): React.JSX.Element => {
  const {t} = useTranslation();
  const progress = useStore(
    useSession().workouts.drafts.active,
    useShallow(selectProgress),
  );
  return (
    <Text variant="caption">{t('workouts.start.inProgress', progress)}</Text>
  );
};

const ResumeCard = (): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const draftTitle = useStore(
    useSession().workouts.drafts.active,
    ({draft}) => draft?.title,
  );
  const title = getWorkoutTitle(t, draftTitle);
  const openLogger = (): void => navigation.navigate('WorkoutLogger');
  return (
    <ListRow
      title={title}
      leading={<IconTile icon="timer-play-outline" />}
      onPress={openLogger}
      action={
        <Button
          isCompact
          label={t('workouts.start.resume')}
          accessibilityLabel={t('workouts.start.resumeNamed', {title})}
          onPress={openLogger}
        />
      }>
      <DraftProgress />
    </ListRow>
  );
};

const StartCard = (): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {startBlank, startProgramDay} = useWorkoutStarter();
  const program = findCurrentProgram(usePrograms().programs);
  const day = program && findNextDay(program);
  if (!day) {
    return (
      <ListRow
        title={t('workouts.start.blankTitle')}
        subtitle={t('workouts.start.blankHint')}
        leading={<IconTile icon="dumbbell" />}
        action={
          <Button
            isCompact
            label={t('workouts.start.start')}
            accessibilityLabel={t('workouts.start.blank')}
            onPress={startBlank}
          />
        }
      />
    );
  }
  return (
    <ListRow
      title={joinDetails(
        t('workouts.programs.day', {dayNumber: day.order + 1}),
        day.title,
      )}
      subtitle={t('workouts.start.nextDay', {program: program.title})}
      leading={<IconTile icon="dumbbell" />}
      onPress={() => navigation.navigate('Program', {id: program.id})}
      action={
        <Button
          isCompact
          label={t('workouts.start.start')}
          accessibilityLabel={t('workouts.start.startNamed', {
            title: day.title,
          })}
          onPress={() => startProgramDay(day)}
        />
      }
    />
  );
};

/** Offers the open workout, or else the next program day, or else a blank workout. */
const NextWorkoutCard = (): React.JSX.Element => {
  const hasDraft = useStore(
    useSession().workouts.drafts.active,
    state => state.draft !== null,
  );
  return hasDraft ? <ResumeCard /> : <StartCard />;
};

export default NextWorkoutCard;
