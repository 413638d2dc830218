import {StyleSheet, View} from 'react-native';
import {useIsOffline} from '../contexts/RuntimeContext';
import {colors, spacing} from '../theme';
import ActionRow from './ActionRow';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const MIN_LABEL_WIDTH = 120;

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
        onPress={() => onChange(!value)}>
        <ActionRow
          minContentWidth={MIN_LABEL_WIDTH}
          action={
            <Icon
              name={value ? 'toggle-switch' : 'toggle-switch-off'}
              size={48}
              color={value ? colors.primary : colors.outline}
            />
          }>
          <View style={styles.texts}>
            <Text>{label}</Text>
            <Text variant="caption">{hint}</Text>
          </View>
        </ActionRow>
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm},
  texts: {gap: 2},
});

export default SwitchRow;
