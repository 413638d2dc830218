import {
  MAX_REVIEW_LENGTH,
  type ReviewForm,
  reviewFormSchema,
} from '@chalkspot/core/reviews/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import {useToast} from '../../contexts/ToastContext';
import {useGym} from '../../queries/gyms';
import {useCreateReview} from '../../queries/reviews';
import type {ScreenProps} from '../../routes';
import RatingField from './RatingField';

const Review = ({
  navigation,
  route: {params},
}: ScreenProps<'Review'>): React.JSX.Element => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const gym = useGym();
  const {mutateAsync, isSuccess} = useCreateReview();
  const {control, handleSubmit} = useForm<ReviewForm>({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: {rating: 0, text: ''},
  });
  const text = useWatch({control, name: 'text'}).trim();

  // An effect, because goBack is blocked until DiscardGuard has rendered with hasChanges false.
  useEffect(() => {
    if (isSuccess) {
      showToast({tone: 'good', message: t('reviews.sent')});
      navigation.goBack();
    }
  }, [isSuccess, navigation, showToast, t]);

  const sendReview = handleSubmit(form =>
    mutateAsync({body: {...form, sessionId: params?.sessionId}}),
  );

  return (
    <Screen title={t(params ? 'reviews.classTitle' : 'reviews.gymTitle')}>
      <ScrollContent>
        <Text variant="figure" isCentered>
          {params
            ? t('reviews.classQuestion', {name: params.className})
            : t('reviews.gymQuestion', {name: gym.name})}
        </Text>
        <RatingField control={control} />
        <TextField
          control={control}
          name="text"
          label={t('reviews.text')}
          hint={t('reviews.length', {
            length: text.length,
            maxLength: MAX_REVIEW_LENGTH,
          })}
          multiline
        />
        <Button
          label={t('reviews.send')}
          needsConnection
          onPress={sendReview}
        />
        <Text variant="caption" isCentered>
          {t('reviews.audience')}
        </Text>
      </ScrollContent>
      <DiscardGuard
        hasChanges={text !== '' && !isSuccess}
        title={t('reviews.discardTitle')}
        dismissLabel={t('reviews.keep')}
      />
    </Screen>
  );
};

export default Review;
