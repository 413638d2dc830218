import type {LeaderboardEntry} from '@chalkspot/core/activity/contract';
import {useDeferredItems} from '../../components/useDeferredItems';
import RankRow from './RankRow';

const INITIAL_ROW_COUNT = 8;

const RankList = ({
  entries,
}: {
  entries: LeaderboardEntry[];
}): React.JSX.Element => {
  const mountedEntries = useDeferredItems(entries, INITIAL_ROW_COUNT);
  return (
    <>
      {mountedEntries.map((entry, index) => (
        <RankRow key={index} entry={entry} />
      ))}
    </>
  );
};

export default RankList;
