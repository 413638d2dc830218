import {useTranslation} from 'react-i18next';
import StatTiles from '../../components/StatTiles';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useActivity} from '../../queries/activity';
import {listActivityStats} from '../activity/activityStats';

const HomeStatTiles = (): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {todayTotals} = useActivity();
  return (
    <StatTiles
      stats={listActivityStats(t, todayTotals).map(stat => ({
        ...stat,
        onPress: () => navigation.navigate('Activity'),
      }))}
    />
  );
};

export default HomeStatTiles;
