import {formatUtcOffset, type Instant} from '@chalkspot/core/time';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '../../components/Text';
import {isPhoneInOtherZone} from '../../i18n/gymTime';
import {useGym} from '../../queries/gyms';

/** Shown only when the phone's zone differs from the gym's at `instant`. */
const GymTimeNote = ({
  instant,
}: {
  instant: Instant;
}): React.JSX.Element | null => {
  const {t} = useTranslation();
  const {timezone} = useGym();
  if (!isPhoneInOtherZone(instant, timezone)) {
    return null;
  }
  const zone = formatUtcOffset(instant, timezone);
  return (
    <View>
      <Text variant="caption" isCentered>
        {t('classes.time.gymTimeNote', {zone})}
      </Text>
    </View>
  );
};

export default GymTimeNote;
