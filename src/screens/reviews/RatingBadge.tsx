import {MAX_RATING} from '@chalkspot/core/reviews/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import {colors} from '../../theme';

const RatingBadge = ({rating}: {rating: number}): React.JSX.Element => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.rated', {rating, maxRating: MAX_RATING})}
      style={styles.badge}>
      <Icon name="star" size={16} color={colors.flame} />
      <Text variant="caption">{rating}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {flexDirection: 'row', alignItems: 'center', gap: 2},
});

export default RatingBadge;
