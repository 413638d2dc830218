import {memo, useEffect, useRef} from 'react';
import {Platform, StyleSheet, TextInput} from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {
  type FieldAddress,
  selectField,
  setSelectedText,
  stopTyping,
} from '../../../stores/workouts/setEditing';
import {colors, MIN_TOUCH_SIZE, radii, textVariants} from '../../../theme';
import {useEditor} from './EditorContext';
import {columnStyles, MAX_COLUMN_FONT_SCALE} from './SetColumns';

const MAX_TEXT_LENGTH = 12;
/** An input cannot shrink its text to fit, and `102.5` must fit at 320 points. */
const MAX_INPUT_FONT_SCALE = 1.15;

interface Props extends FieldAddress {
  setName: string;
  text: string;
  isDone: boolean;
  isInvalid: boolean;
  isSelected: boolean;
  /** Both fields of a row are inputs while either is typed in, so the keyboard stays up between them. */
  isRowTyping: boolean;
}

/** The first tap selects the field for the steppers. A second tap, or a tap on an empty field, raises the keyboard. */
const NumberField = ({
  entryId,
  setId,
  field,
  setName,
  text,
  isDone,
  isInvalid,
  isSelected,
  isRowTyping,
}: Props): React.JSX.Element => {
  const {t, store} = useEditor();
  const inputRef = useRef<TextInput>(null);
  const address = {entryId, setId, field};
  const label = t(`workouts.logger.fieldLabels.${field}`, {setName});
  const boxStyle = [
    styles.box,
    columnStyles[field],
    isDone && styles.done,
    isSelected && styles.selected,
    isInvalid && styles.invalid,
  ];

  useEffect(() => {
    if (isSelected && isRowTyping) {
      inputRef.current?.focus();
    }
  }, [isSelected, isRowTyping]);

  const selectOnFocus = (): void => {
    // iOS applies `selectTextOnFocus` only in `focus()`, not on a tap or with `autoFocus`.
    if (Platform.OS === 'ios') {
      inputRef.current?.setSelection(0, text.length);
    }
    if (!isSelected) {
      selectField(store, address, {isTyping: true});
    }
  };

  if (isRowTyping) {
    return (
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={text}
        inputMode={field === 'weight' ? 'decimal' : 'numeric'}
        enterKeyHint={field === 'weight' ? 'next' : 'done'}
        submitBehavior="submit"
        autoFocus={isSelected}
        selectTextOnFocus
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        onFocus={selectOnFocus}
        onChangeText={nextText => setSelectedText(store, nextText)}
        onSubmitEditing={() =>
          field === 'weight'
            ? selectField(store, {...address, field: 'reps'}, {isTyping: true})
            : stopTyping(store)
        }
        style={[boxStyle, styles.input]}
      />
    );
  }
  return (
    <Touchable
      aria-label={t('workouts.logger.fieldValue', {
        label,
        value: text || t('workouts.logger.emptyValue'),
      })}
      onPress={() =>
        selectField(store, address, {
          isTyping:
            isSelected || text === '' || store.getState().selection?.isTyping,
        })
      }
      style={boxStyle}>
      <Text
        variant="figure"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        color={text ? undefined : colors.textMuted}>
        {text || '–'}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  box: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.card,
    backgroundColor: colors.row,
  },
  done: {backgroundColor: 'transparent'},
  selected: {borderColor: colors.primary, backgroundColor: colors.card},
  invalid: {borderColor: colors.danger},
  input: {
    ...textVariants.figure,
    padding: 0,
    color: colors.text,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export default memo(NumberField);
