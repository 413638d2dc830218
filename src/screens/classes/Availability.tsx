import type {ClassSession} from '@chalkspot/core/classes/records';
import {countSpotsLeft} from '@chalkspot/core/classes/rules';
import StatusPill from '../../components/StatusPill';
import Text from '../../components/Text';
import {useClassText} from './useClassText';

const FEW_SPOTS_THRESHOLD = 3;

interface Props {
  session: ClassSession;
  /** Never draws a pill, for a member who already has a seat. */
  isPlain: boolean;
}

const Availability = ({session, isPlain}: Props): React.JSX.Element => {
  const label = useClassText().describeAvailability(session);
  const spotsLeft = countSpotsLeft(session);
  return isPlain || spotsLeft > FEW_SPOTS_THRESHOLD ? (
    <Text variant="caption">{label}</Text>
  ) : (
    <StatusPill tone={spotsLeft === 0 ? 'info' : 'warning'} label={label} />
  );
};

export default Availability;
