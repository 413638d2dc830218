import {StyleSheet, View} from 'react-native';
import {useIsOffline} from '../contexts/RuntimeContext';
import {colors, spacing} from '../theme';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  label: string;
  hint: string;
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
  const isOffline = useIsOffline();
  return (
    <Card style={styles.card}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        aria-busy={isSaving}
        accessibilityHint={hint}
        disabled={isOffline || isSaving}
        onPress={() => onChange(!value)}
        style={styles.row}>
        <View style={styles.texts}>
          <Text>{label}</Text>
          <Text variant="caption">{hint}</Text>
        </View>
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off'}
          size={48}
          color={value ? colors.primary : colors.outline}
        />
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1, gap: 2},
});

export default SwitchRow;
