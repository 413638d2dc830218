import {
  findForgottenFinishTime,
  isSetDone,
  listDraftSets,
} from '@chalkspot/core/workouts/draft';
import {buildReport} from '@chalkspot/core/workouts/report';
import {format} from 'date-fns/format';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {DATE_PATTERNS} from '../../../i18n/datePatterns';
import {useExerciseSummaries} from '../../../queries/workouts';
import {useDraftSubmission} from '../editor/useDraftSubmission';

interface FinishWarnings {
  untickedCount: number;
  forgottenFinishTime?: Date;
}

const FinishButton = (): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {query, summaries} = useExerciseSummaries();
  const {getValidDraft, saveWorkout} = useDraftSubmission('active');
  const [warnings, setWarnings] = useState<FinishWarnings>();
  const baseline = query.data && summaries;

  const finishWorkout = async (finishTime: Date): Promise<void> => {
    const workout = await saveWorkout(finishTime);
    if (workout) {
      navigation.replace('WorkoutSummary', {
        report: buildReport(workout, baseline),
      });
    }
  };
  const finishOrWarn = async (): Promise<void> => {
    const draft = getValidDraft();
    if (!draft) {
      return;
    }
    const untickedCount = listDraftSets(draft).filter(
      set => !isSetDone(set),
    ).length;
    const forgottenFinishTime = findForgottenFinishTime(draft, new Date());
    if (untickedCount > 0 || forgottenFinishTime) {
      setWarnings({untickedCount, forgottenFinishTime});
    } else {
      await finishWorkout(new Date());
    }
  };

  const lastTickTime = warnings?.forgottenFinishTime;
  return (
    <>
      <Button
        isCompact
        label={t('workouts.finish.finish')}
        onPress={finishOrWarn}
      />
      {warnings && (
        <Sheet
          title={t('workouts.finish.title')}
          onClose={() => setWarnings(undefined)}>
          {warnings.untickedCount > 0 && (
            <Notice
              tone="warning"
              message={t('workouts.finish.unticked', {
                count: warnings.untickedCount,
              })}
            />
          )}
          {lastTickTime && (
            <>
              <Notice
                tone="info"
                icon="clock-outline"
                message={t('workouts.finish.late', {
                  time: format(lastTickTime, DATE_PATTERNS.weekdayDateTime),
                })}
              />
              <Button
                label={t('workouts.finish.endAtLastSet')}
                onPress={() => finishWorkout(lastTickTime)}
              />
            </>
          )}
          <Button
            variant={lastTickTime ? 'secondary' : 'primary'}
            label={t(
              lastTickTime
                ? 'workouts.finish.endNow'
                : 'workouts.finish.confirm',
            )}
            onPress={() => finishWorkout(new Date())}
          />
          <Button
            variant="secondary"
            label={t('workouts.logger.keepGoing')}
            onPress={() => setWarnings(undefined)}
          />
        </Sheet>
      )}
    </>
  );
};

export default FinishButton;
