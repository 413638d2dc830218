import {Pressable, StyleSheet, Switch} from 'react-native';
import {useIsOffline} from '../contexts/RuntimeContext';
import {colors, MIN_TOUCH_SIZE, spacing} from '../theme';
import Card from './Card';
import Text from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  isSaving: boolean;
  onChange(value: boolean): void;
}

/** A switch whose value is stored on the server, so it is disabled while offline. */
const SwitchRow = ({
  label,
  hint,
  value,
  isSaving,
  onChange,
}: Props): React.JSX.Element => {
  const isDisabled = useIsOffline() || isSaving;
  return (
    <Card style={styles.row}>
      {/* The text extends the touch target. Screen readers and keyboards use the switch. */}
      <Pressable
        accessible={false}
        focusable={false}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.texts}>
        <Text>{label}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        disabled={isDisabled}
        onValueChange={nextValue => onChange(nextValue)}
        trackColor={{false: colors.outline, true: colors.primary}}
        ios_backgroundColor={colors.outline}
        thumbColor={colors.row}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1, justifyContent: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE},
});

export default SwitchRow;
