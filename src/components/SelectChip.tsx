import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import Chip from './Chip';
import type {ChoiceProps} from './choice';
import Icon, {type IconName} from './Icon';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  label: string;
  icon?: IconName;
}

/** A chip that shows the selected option and opens a sheet with all of them. */
const SelectChip = <Value,>({
  label,
  icon,
  options,
  value,
  onChange,
}: Props<Value>): React.JSX.Element => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel =
    options.find(option => option.value === value)?.label ?? label;
  const selectValue = (nextValue: Value): void => {
    setIsOpen(false);
    onChange(nextValue);
  };
  return (
    <>
      <Chip
        label={selectedLabel}
        aria-label={t('common.selectLabel', {label, value: selectedLabel})}
        leadingIcon={icon}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map(option => (
              <Touchable
                key={String(option.value)}
                role="radio"
                aria-checked={option.value === value}
                onPress={() => selectValue(option.value)}
                style={styles.option}>
                <Icon
                  name={
                    option.value === value
                      ? 'radiobox-marked'
                      : 'radiobox-blank'
                  }
                />
                <Text>{option.label}</Text>
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});

export default SelectChip;
