import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Screen from '../../components/Screen';
import SegmentedSwitch from '../../components/SegmentedSwitch';
import ExportButton from './history/ExportButton';
import HistoryList from './history/HistoryList';
import ProgramList from './programs/ProgramList';
import RecordList from './records/RecordList';

const VIEWS = ['programs', 'history', 'records'] as const;

const Workouts = (): React.JSX.Element => {
  const {t} = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('programs');
  return (
    <Screen
      title={t('common.tabs.workouts')}
      headerRight={view === 'history' && <ExportButton />}>
      <SegmentedSwitch
        options={VIEWS.map(value => ({
          value,
          label: t(`workouts.views.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      {view === 'programs' && <ProgramList />}
      {view === 'history' && <HistoryList />}
      {view === 'records' && <RecordList />}
    </Screen>
  );
};

export default Workouts;
