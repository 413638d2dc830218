import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import {useIsOffline} from '../../contexts/RuntimeContext';
import {useStepGoal} from '../../queries/activity';

const GoalSyncNotice = (): React.JSX.Element | null => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {isQueued, refusalMessage} = useStepGoal();
  if (refusalMessage !== null) {
    return (
      <Notice
        tone="bad"
        message={t('activity.goal.refused', {reason: refusalMessage})}
      />
    );
  }
  return isQueued && isOffline ? (
    <Notice
      tone="info"
      icon="cloud-off-outline"
      message={t('activity.goal.queued')}
    />
  ) : null;
};

export default GoalSyncNotice;
