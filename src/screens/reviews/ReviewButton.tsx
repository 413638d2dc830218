import type {ClassSession} from '@chalkspot/core/classes/records';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {useAppNavigation} from '../../components/useAppNavigation';

interface Props {
  session: ClassSession;
  isCompact?: boolean;
}

const ReviewButton = ({session, isCompact}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('classes.actions.review')}
      isCompact={isCompact}
      needsConnection
      onPress={() =>
        navigation.navigate('Review', {
          sessionId: session.id,
          className: session.name,
        })
      }
    />
  );
};

export default ReviewButton;
