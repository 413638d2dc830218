import {MAX_RATING, type ReviewForm} from '@chalkspot/core/reviews/contract';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import FieldFrame from '../../components/FieldFrame';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {colors} from '../../theme';

const RATINGS = Array.from({length: MAX_RATING}, (_value, index) => index + 1);

const RatingField = ({
  control,
}: {
  control: Control<ReviewForm>;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'rating'});
  return (
    <FieldFrame
      label={t('reviews.rating')}
      errorMessage={fieldState.error?.message}>
      <Card>
        <View
          role="radiogroup"
          aria-label={t('reviews.rating')}
          style={styles.stars}>
          {RATINGS.map(rating => (
            <Touchable
              key={rating}
              role="radio"
              aria-label={t('reviews.stars', {count: rating})}
              aria-checked={rating === field.value}
              onPress={() => field.onChange(rating)}>
              <Icon
                name={rating <= field.value ? 'star' : 'star-outline'}
                color={rating <= field.value ? colors.flame : colors.outline}
                size={44}
              />
            </Touchable>
          ))}
        </View>
      </Card>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  stars: {flexDirection: 'row', justifyContent: 'space-evenly'},
});

export default RatingField;
