import {findNextDay, isDayFinished} from '@chalkspot/core/workouts/programs';
import type {
  Program,
  ProgramDay,
} from '@chalkspot/core/workouts/programSchemas';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../../components/Button';
import DetailRow from '../../../components/DetailRow';
import Divider from '../../../components/Divider';
import ListRow from '../../../components/ListRow';
import StatusPill from '../../../components/StatusPill';
import {joinDetails} from '../../../i18n/format';
import {useExercises} from '../../../queries/workouts';
import {formatTarget, getExerciseName} from '../format';

interface Props {
  program: Program;
  day: ProgramDay;
  onStart(): void;
}

const ProgramDayCard = ({program, day, onStart}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {exercises} = useExercises();
  const isNext = findNextDay(program) === day;
  return (
    <ListRow
      title={day.title}
      subtitle={joinDetails(
        t('workouts.programs.day', {dayNumber: day.order + 1}),
        t('workouts.exerciseCount', {count: day.exercises.length}),
      )}
      action={
        <Button
          isCompact
          variant={isNext ? 'primary' : 'secondary'}
          label={t('workouts.start.start')}
          accessibilityLabel={t('workouts.start.startNamed', {
            title: day.title,
          })}
          onPress={onStart}
        />
      }
      trailing={
        <>
          {isNext && (
            <StatusPill tone="info" label={t('workouts.programs.next')} />
          )}
          {isDayFinished(program, day.id) && (
            <StatusPill tone="good" label={t('common.done')} />
          )}
        </>
      }
      footer={
        <>
          <Divider />
          <View>
            {day.exercises.map((planned, index) => (
              <DetailRow
                key={index}
                label={getExerciseName(t, exercises, planned.exerciseId)}
                value={formatTarget(t, planned)}
              />
            ))}
          </View>
        </>
      }
    />
  );
};

export default ProgramDayCard;
