import {useTranslation} from 'react-i18next';
import Text from '../../components/Text';
import {useServerNow} from '../../contexts/useServerNow';
import {useMember} from '../../queries/profile';
import {MAX_HEADER_FONT_SCALE} from '../../theme';

const getDayPeriod = (hour: number): 'morning' | 'afternoon' | 'evening' => {
  if (hour < 4 || hour >= 17) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
};

const Greeting = (): React.JSX.Element => {
  const {t} = useTranslation();
  const [firstName = ''] = useMember().name.split(' ');
  const dayPeriod = getDayPeriod(useServerNow().getHours());
  return (
    <Text
      variant="title"
      role="heading"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
      {t(`home.greeting.${dayPeriod}`, {name: firstName})}
    </Text>
  );
};

export default Greeting;
