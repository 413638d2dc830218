import {applyDetails, getDetails} from '@chalkspot/core/workouts/draftDetails';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import {useSession} from '../../../contexts/SessionContext';
import {useToast} from '../../../contexts/ToastContext';
import {joinDetails} from '../../../i18n/format';
import type {ScreenProps} from '../../../routes';
import DraftEditor from '../editor/DraftEditor';
import {useDraftSubmission} from '../editor/useDraftSubmission';
import {formatMinutes, formatWorkoutDate, getWorkoutTitle} from '../format';
import DetailsSheet from './DetailsSheet';

const WorkoutCorrection = ({
  navigation,
}: ScreenProps<'WorkoutCorrection'>): React.JSX.Element => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const store = useSession().workouts.drafts.correction;
  const details = useStore(
    store,
    useShallow(({draft}) => draft && getDetails(draft)),
  );
  const {getValidDraft, saveWorkout} = useDraftSubmission('correction');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const saveCorrection = async (): Promise<void> => {
    const finishedAt = getValidDraft()?.finishedAt;
    if (finishedAt && (await saveWorkout(new Date(finishedAt)))) {
      navigation.goBack();
      showToast({tone: 'good', message: t('workouts.correction.saved')});
    }
  };

  return (
    <Screen
      title={t('workouts.detail.edit')}
      headerRight={
        <Button isCompact label={t('common.save')} onPress={saveCorrection} />
      }>
      {details && (
        <DraftEditor
          slot="correction"
          header={
            <ListRow
              isTinted
              title={getWorkoutTitle(t, details.title)}
              subtitle={joinDetails(
                formatWorkoutDate(details.date),
                formatMinutes(t, Number(details.minutes)),
              )}
              trailing={<Icon name="calendar-edit" />}
              onPress={() => setIsSheetOpen(true)}
            />
          }
        />
      )}
      {details && isSheetOpen && (
        <DetailsSheet
          details={details}
          onSubmit={values =>
            store.editDraft(draft => applyDetails(draft, values))
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

export default WorkoutCorrection;
