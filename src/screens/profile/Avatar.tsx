import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import Text from '../../components/Text';
import {useMember, usePhotoUri} from '../../queries/profile';
import {colors, radii} from '../../theme';

/** Returns the first letters of the first and last words of `name`. */
const getInitials = (name: string): string => {
  const [firstLetter = '', ...otherLetters] = name
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return `${firstLetter}${otherLetters.at(-1) ?? ''}`.toUpperCase();
};

const Avatar = ({size}: {size: number}): React.JSX.Element => {
  const {t} = useTranslation();
  const {name} = useMember();
  const uri = usePhotoUri();
  const discStyle = [styles.disc, {width: size, height: size}];
  return uri ? (
    <Image
      accessible
      aria-label={t('profile.photo.label')}
      source={{uri}}
      style={discStyle}
    />
  ) : (
    <View aria-hidden style={discStyle}>
      <Text
        variant="title"
        color={colors.onPrimary}
        allowFontScaling={false}
        style={{fontSize: size / 3}}>
        {getInitials(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.darkCard,
  },
});

export default Avatar;
