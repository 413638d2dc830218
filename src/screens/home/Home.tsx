import {RefreshControl, StyleSheet, View} from 'react-native';
import LastUpdated from '../../components/query/LastUpdated';
import {useQueryRefresh} from '../../components/query/useQueryRefresh';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useHomeQuery} from '../../queries/home';
import FailedPaymentNotice from '../billing/FailedPaymentNotice';
import HomeClassCards from '../classes/HomeClassCards';
import MembershipCard from '../membership/MembershipCard';
import NextWorkoutCard from '../workouts/NextWorkoutCard';
import Greeting from './Greeting';
import HomeStatTiles from './HomeStatTiles';
import HomeStepRing from './HomeStepRing';
import InboxButton from './InboxButton';

const Home = (): React.JSX.Element => {
  const homeQuery = useHomeQuery();
  const refreshProps = useQueryRefresh(homeQuery);
  return (
    <Screen>
      <View style={styles.header}>
        <Greeting />
        <InboxButton />
      </View>
      <LastUpdated query={homeQuery} />
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        <MembershipCard />
        <FailedPaymentNotice />
        <HomeStepRing />
        <HomeClassCards />
        <NextWorkoutCard />
        <HomeStatTiles />
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
  },
});

export default Home;
