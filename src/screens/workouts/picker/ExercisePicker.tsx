import {insertEntry, swapEntry} from '@chalkspot/core/workouts/draftEdits';
import {
  type Exercise,
  type Muscle,
  MUSCLES,
} from '@chalkspot/core/workouts/exerciseSchemas';
import {searchExercises} from '@chalkspot/core/workouts/search';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ChipGroup from '../../../components/ChipGroup';
import HorizontalScroll from '../../../components/HorizontalScroll';
import IconButton from '../../../components/IconButton';
import Input from '../../../components/Input';
import QueryList from '../../../components/query/QueryList';
import Screen from '../../../components/Screen';
import type {SectionHeaderProps} from '../../../components/SectionHeader';
import {useSession} from '../../../contexts/SessionContext';
import {useToast} from '../../../contexts/ToastContext';
import {useExercises, useExerciseSummaries} from '../../../queries/workouts';
import type {ScreenProps} from '../../../routes';
import {useEntryFactory} from '../useEntryFactory';
import ExerciseRow from './ExerciseRow';
import NewExerciseSheet from './NewExerciseSheet';

const MAX_SEARCH_LENGTH = 120;

const ExercisePicker = ({
  route,
  navigation,
}: ScreenProps<'ExercisePicker'>): React.JSX.Element => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {slot, swappedEntryId} = route.params;
  const store = useSession().workouts.drafts[slot];
  const {query, exercises} = useExercises();
  const {summaries} = useExerciseSummaries();
  const buildEntry = useEntryFactory();
  const [searchText, setSearchText] = useState('');
  const [muscle, setMuscle] = useState<Muscle | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const name = searchText.trim();
  const matches = useMemo(
    () =>
      searchExercises(
        [...exercises.values()].filter(
          exercise => !muscle || exercise.muscle === muscle,
        ),
        summaries,
        name,
      ),
    [exercises, muscle, summaries, name],
  );

  const chooseExercise = (exercise: Exercise): void => {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) {
      return;
    }
    const limitError = store.editDraft(draft =>
      swappedEntryId
        ? swapEntry(draft, swappedEntryId, target =>
            buildEntry(exercise.id, target, exercise),
          )
        : insertEntry(draft, buildEntry(exercise.id, null, exercise)),
    );
    setIsCreating(false);
    navigation.goBack();
    if (limitError) {
      showToast({tone: 'bad', message: limitError});
    }
  };
  const getSection = ({id}: Exercise): SectionHeaderProps => ({
    title: t(
      summaries.get(id)?.lastResult
        ? 'workouts.picker.recent'
        : 'workouts.picker.all',
    ),
  });

  return (
    <Screen
      title={t(
        swappedEntryId ? 'workouts.entry.swap' : 'workouts.logger.addExercise',
      )}
      headerRight={
        <IconButton
          icon="plus"
          label={t('workouts.picker.create')}
          onPress={() => setIsCreating(true)}
        />
      }>
      <Input
        label={t('workouts.picker.search')}
        placeholder={t('workouts.picker.search')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <HorizontalScroll>
        <ChipGroup
          label={t('workouts.picker.muscle')}
          options={[
            {value: null, label: t('common.all')},
            ...MUSCLES.map(value => ({
              value,
              label: t(`workouts.muscles.${value}`),
            })),
          ]}
          value={muscle}
          onChange={setMuscle}
        />
      </HorizontalScroll>
      <QueryList
        // A new filter starts at the top of its list.
        key={`${muscle}:${name === ''}`}
        query={query}
        items={matches}
        getKey={exercise => exercise.id}
        getSection={name ? undefined : getSection}
        renderItem={exercise => (
          <ExerciseRow
            exercise={exercise}
            summary={summaries.get(exercise.id)}
            onPress={() => chooseExercise(exercise)}
          />
        )}
        empty={{
          icon: 'magnify',
          title: t('workouts.picker.emptyTitle'),
          message: t('workouts.picker.emptyHint'),
          action: {
            label: name
              ? t('workouts.picker.createNamed', {name})
              : t('workouts.picker.create'),
            onPress: () => setIsCreating(true),
          },
        }}
      />
      {isCreating && (
        <NewExerciseSheet
          name={name}
          muscle={muscle ?? 'other'}
          exercises={[...exercises.values()]}
          onChoose={chooseExercise}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
};

export default ExercisePicker;
