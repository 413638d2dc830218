import {formatCalendarDate} from '@chalkspot/core/time';
import {Picker} from '@react-native-picker/picker';
import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {DATE_PATTERNS} from '../i18n/datePatterns';
import {colors, fonts, radii, shadows, spacing} from '../theme';
import type {Option} from './choice';
import FieldFrame from './FieldFrame';
import type {FormFieldProps} from './TextField';

/** At a font scale of 1. Pickers wrap instead of getting narrower. */
const MIN_PICKER_WIDTH = 68;
const DATE_PARTS = ['day', 'month', 'year'] as const;

type DatePart = (typeof DATE_PARTS)[number];

interface Props<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  minYear: number;
  maxYear: number;
}

const listNumberOptions = (first: number, last: number): Option<string>[] =>
  Array.from({length: last - first + 1}, (_value, index) => {
    const label = String(first + index);
    return {value: label.padStart(2, '0'), label};
  });

const DAY_OPTIONS = listNumberOptions(1, 31);

const MONTH_OPTIONS = listNumberOptions(1, 12).map(({value}) => ({
  value,
  label: formatCalendarDate(`2000-${value}-01`, DATE_PATTERNS.month),
}));

/**
 * Day, month and year pickers. The value is `YYYY-MM-DD`, or '' when no part is
 * chosen. It can be incomplete or impossible, so the form's schema must check it.
 */
const DateField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  minYear,
  maxYear,
}: Props<Values, Output>): React.JSX.Element => {
  const {t} = useTranslation();
  const flexBasis = MIN_PICKER_WIDTH * useWindowDimensions().fontScale;
  const {field, fieldState} = useController({control, name});
  const [year = '', month = '', day = ''] = String(field.value).split('-');
  const parts = {year, month, day};
  const optionsByPart = {
    day: DAY_OPTIONS,
    month: MONTH_OPTIONS,
    year: listNumberOptions(minYear, maxYear).reverse(),
  };

  const changePart = (part: DatePart, value: string): void => {
    const nextParts = {...parts, [part]: value};
    const isEmpty = Object.values(nextParts).every(
      partValue => partValue === '',
    );
    field.onChange(
      isEmpty ? '' : `${nextParts.year}-${nextParts.month}-${nextParts.day}`,
    );
  };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}>
      <View style={styles.row}>
        {DATE_PARTS.map(part => (
          <View
            key={part}
            style={[
              styles.box,
              {flexBasis},
              fieldState.invalid && styles.invalid,
            ]}>
            <Picker
              accessibilityLabel={t('common.datePartLabel', {
                label,
                part: t(`common.dateParts.${part}`),
              })}
              selectedValue={parts[part]}
              onValueChange={value => changePart(part, value)}
              dropdownIconColor={colors.text}
              style={styles.picker}
              itemStyle={styles.wheel}>
              <Picker.Item value="" label={t(`common.dateParts.${part}`)} />
              {optionsByPart[part].map(option => (
                <Picker.Item key={option.value} {...option} />
              ))}
            </Picker>
          </View>
        ))}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  box: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.input,
    backgroundColor: colors.card,
    boxShadow: shadows.input,
  },
  invalid: {borderColor: colors.danger},
  picker: {
    minHeight: 50,
    borderWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  wheel: {
    height: 120,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});

export default DateField;
