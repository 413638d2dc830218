import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import {useSession} from '../../contexts/SessionContext';
import {useToast} from '../../contexts/ToastContext';
import {useMember, useUploadPhoto} from '../../queries/profile';
import type {PhotoSource} from '../../services/photos';
import {spacing} from '../../theme';
import Avatar from './Avatar';
import RemovePhotoButton from './RemovePhotoButton';

const PHOTO_SOURCES = [
  {source: 'camera', icon: 'camera-outline'},
  {source: 'gallery', icon: 'image-outline'},
] as const;

const PhotoEditor = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {photos} = useSession().services;
  const {showToast} = useToast();
  const {photoUrl} = useMember();
  const {mutateAsync} = useUploadPhoto();

  const changePhoto = async (source: PhotoSource): Promise<void> => {
    const result = await photos.pickPhoto(source);
    if (result.status === 'picked') {
      await mutateAsync({upload: result.upload});
      showToast({tone: 'good', message: t('profile.photo.saved')});
    } else if (result.status !== 'cancelled') {
      showToast({
        tone: 'bad',
        message: t(`profile.photo.failure.${result.status}`),
      });
    }
  };

  return (
    <View style={styles.editor}>
      <Avatar size={96} />
      <View style={styles.buttons}>
        {PHOTO_SOURCES.map(({source, icon}) => (
          <Button
            key={source}
            isCompact
            variant="secondary"
            icon={icon}
            label={t(`profile.photo.${source}`)}
            needsConnection
            onPress={() => changePhoto(source)}
          />
        ))}
      </View>
      {photoUrl !== null && <RemovePhotoButton />}
    </View>
  );
};

const styles = StyleSheet.create({
  editor: {alignItems: 'center', gap: spacing.sm},
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});

export default PhotoEditor;
