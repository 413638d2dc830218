import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import QueryList from '../../../components/query/QueryList';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {usePrograms} from '../../../queries/workouts';
import {colors} from '../../../theme';
import AttentionNotices from '../history/AttentionNotices';
import NextWorkoutCard from '../NextWorkoutCard';
import {useWorkoutStarter} from '../useWorkoutStarter';
import ProgramProgress from './ProgramProgress';

const ProgramList = (): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {query, programs} = usePrograms();
  const {startBlank} = useWorkoutStarter();
  return (
    <QueryList
      query={query}
      items={programs}
      getKey={program => program.id}
      getSection={() => ({title: t('workouts.programs.section')})}
      header={
        <>
          <AttentionNotices />
          <NextWorkoutCard />
          {programs.length > 0 && (
            <Button
              variant="secondary"
              icon="plus"
              label={t('workouts.start.blank')}
              onPress={startBlank}
            />
          )}
        </>
      }
      renderItem={program => (
        <ListRow
          isTinted
          title={program.title}
          subtitle={t('workouts.programs.assignedBy', {
            name: program.assignedBy,
          })}
          trailing={<Icon name="chevron-right" color={colors.text} />}
          footer={<ProgramProgress program={program} />}
          onPress={() => navigation.navigate('Program', {id: program.id})}
        />
      )}
      empty={{
        icon: 'clipboard-text-outline',
        title: t('workouts.programs.emptyTitle'),
        message: t('workouts.programs.emptyHint'),
      }}
    />
  );
};

export default ProgramList;
