import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import DateField from '../../components/DateField';
import DiscardGuard from '../../components/DiscardGuard';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import {useGymClock} from '../../queries/gymClock';
import {useMember} from '../../queries/profile';
import PhotoEditor from './PhotoEditor';
import {useProfileForm} from './useProfileForm';

const MAX_AGE_YEARS = 110;

const Profile = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {email} = useMember();
  const {today} = useGymClock();
  const {control, hasChanges, saveProfile} = useProfileForm(today);
  const currentYear = Number(today.slice(0, 4));
  return (
    <Screen title={t('profile.title')}>
      <ScrollContent>
        <PhotoEditor />
        <TextField
          control={control}
          name="name"
          label={t('profile.name')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="phone"
          label={t('profile.phone')}
          autoComplete="tel"
          keyboardType="phone-pad"
        />
        <DateField
          control={control}
          name="birthDate"
          label={t('profile.birthDate')}
          minYear={currentYear - MAX_AGE_YEARS}
          maxYear={currentYear}
        />
        <TextField
          control={control}
          name="fitnessGoal"
          label={t('profile.fitnessGoal')}
          placeholder={t('profile.fitnessGoalPlaceholder')}
          multiline
        />
        <Button
          label={t('common.save')}
          needsConnection
          onPress={saveProfile}
        />
        <Text variant="caption" isCentered>
          {t('profile.emailNote', {email})}
        </Text>
      </ScrollContent>
      <DiscardGuard
        hasChanges={hasChanges}
        title={t('profile.discardTitle')}
        dismissLabel={t('profile.keepEditing')}
      />
    </Screen>
  );
};

export default Profile;
