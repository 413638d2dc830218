import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import QueryView from '../../../components/query/QueryView';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import {useDeferredItems} from '../../../components/useDeferredItems';
import {usePrograms} from '../../../queries/workouts';
import type {ScreenProps} from '../../../routes';
import {useWorkoutStarter} from '../useWorkoutStarter';
import ProgramDayCard from './ProgramDayCard';
import ProgramProgress from './ProgramProgress';

const INITIAL_CARD_COUNT = 3;

const ProgramDetail = ({route}: ScreenProps<'Program'>): React.JSX.Element => {
  const {t} = useTranslation();
  const {query, programs} = usePrograms();
  const {startProgramDay} = useWorkoutStarter();
  const program = programs.find(({id}) => id === route.params.id);
  const days = useDeferredItems(program?.days ?? [], INITIAL_CARD_COUNT);
  return (
    <Screen title={program?.title ?? t('workouts.programs.title')}>
      <QueryView query={query}>
        {() =>
          program ? (
            <>
              <Card isTinted>
                <Text variant="label">
                  {t('workouts.programs.assignedBy', {
                    name: program.assignedBy,
                  })}
                </Text>
                <ProgramProgress program={program} />
              </Card>
              {days.map(day => (
                <ProgramDayCard
                  key={day.id}
                  program={program}
                  day={day}
                  onStart={() => startProgramDay(day)}
                />
              ))}
            </>
          ) : (
            <EmptyState
              icon="clipboard-text-outline"
              title={t('workouts.programs.withdrawnTitle')}
              message={t('workouts.programs.withdrawnHint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};

export default ProgramDetail;
