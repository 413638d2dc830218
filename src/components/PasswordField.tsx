import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {colors} from '../theme';
import IconButton from './IconButton';
import TextField, {type TextFieldProps} from './TextField';

const PasswordField = <Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): React.JSX.Element => {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          color={colors.textMuted}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
};

export default PasswordField;
