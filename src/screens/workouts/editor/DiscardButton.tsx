import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useToast} from '../../../contexts/ToastContext';
import {useEditor} from './EditorContext';

const TEXT_KEY_PREFIXES = {
  active: 'workouts.logger',
  correction: 'workouts.correction',
} as const;

const DiscardButton = (): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {hideToast} = useToast();
  const {slot, store} = useEditor();
  const [isConfirming, setIsConfirming] = useState(false);
  const keyPrefix = TEXT_KEY_PREFIXES[slot];
  const label = t(`${keyPrefix}.discard`);

  const discardDraft = (): void => {
    // An Undo must not outlive its draft.
    hideToast();
    navigation.goBack();
    store.setDraft(null);
  };
  return (
    <>
      <Button
        variant="text"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`${keyPrefix}.discardTitle`)}
          message={t(`${keyPrefix}.discardHint`)}
          confirmButton={{variant: 'danger', label, onPress: discardDraft}}
          dismissLabel={t('workouts.logger.keepGoing')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DiscardButton;
