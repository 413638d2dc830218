import type {LocalSummary} from '@chalkspot/core/workouts/overlay';
import {
  compareOrigins,
  type LiftRecord,
  listRecords,
} from '@chalkspot/core/workouts/records';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import QueryList from '../../../components/query/QueryList';
import {useExercises, useExerciseSummaries} from '../../../queries/workouts';
import {getExerciseName} from '../format';
import RecordRow from './RecordRow';

/** Returns the most prominent record of each exercise, newest first. */
const listMainRecords = (
  summaries: Iterable<LocalSummary>,
): (LocalSummary & LiftRecord)[] =>
  [...summaries]
    .flatMap(summary => {
      const [record] = listRecords(summary.bestLifts);
      return record ? {...summary, ...record} : [];
    })
    .sort((left, right) => compareOrigins(right.lift, left.lift));

const RecordList = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {exercises} = useExercises();
  const {query, summaries} = useExerciseSummaries();
  const records = useMemo(
    () => listMainRecords(summaries.values()),
    [summaries],
  );
  return (
    <QueryList
      query={query}
      items={records}
      getKey={record => record.exerciseId}
      renderItem={record => (
        <RecordRow
          record={record}
          exerciseName={getExerciseName(t, exercises, record.exerciseId)}
          isProvisional={record.isProvisional || !query.data}
        />
      )}
      empty={{
        icon: 'trophy-outline',
        title: t('workouts.records.emptyTitle'),
        message: t('workouts.records.emptyHint'),
      }}
    />
  );
};

export default RecordList;
