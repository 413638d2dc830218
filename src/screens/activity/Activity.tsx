import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Screen from '../../components/Screen';
import SegmentedSwitch from '../../components/SegmentedSwitch';
import Leaderboard from './Leaderboard';
import MyActivity from './MyActivity';

const VIEWS = ['mine', 'leaderboard'] as const;

const Activity = (): React.JSX.Element => {
  const {t} = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('mine');
  return (
    <Screen title={t('activity.title')}>
      <SegmentedSwitch
        options={VIEWS.map(value => ({
          value,
          label: t(`activity.views.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      {view === 'mine' ? <MyActivity /> : <Leaderboard />}
    </Screen>
  );
};

export default Activity;
