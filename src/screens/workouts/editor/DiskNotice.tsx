import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import Notice from '../../../components/Notice';
import {useSession} from '../../../contexts/SessionContext';
import {useDraftState} from './EditorContext';

const DiskNotice = (): React.JSX.Element | null => {
  const {t} = useTranslation();
  const diskStatus = useStore(useSession().records.diskStatus);
  const isStored = useDraftState(state => state.isStored);
  if (!isStored) {
    return <Notice tone="bad" message={t('workouts.logger.diskFull')} />;
  }
  return diskStatus === 'ok' ? null : (
    <Notice tone="warning" message={t('workouts.logger.diskLow')} />
  );
};

export default DiskNotice;
