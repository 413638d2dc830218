import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import {useDeletePhoto} from '../../queries/profile';

const RemovePhotoButton = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {mutateAsync} = useDeletePhoto();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('profile.photo.remove');
  return (
    <>
      <Button
        isCompact
        variant="text"
        label={label}
        needsConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('profile.photo.removeTitle')}
          confirmButton={{
            label,
            variant: 'danger',
            needsConnection: true,
            onPress: () => mutateAsync({}),
          }}
          dismissLabel={t('profile.photo.keep')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default RemovePhotoButton;
