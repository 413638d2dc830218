import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {toneColors} from '../theme';
import Text from './Text';

interface Props {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** The label above an input, and its error or hint below. */
const FieldFrame = ({
  label,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<Props>): React.JSX.Element => (
  <View style={styles.frame}>
    <Text variant="label">{label}</Text>
    {children}
    {errorMessage !== undefined && (
      <Text
        variant="label"
        role="alert"
        aria-live="polite"
        color={toneColors.bad.text}>
        {errorMessage}
      </Text>
    )}
    {hint !== undefined && <Text variant="caption">{hint}</Text>}
  </View>
);

const styles = StyleSheet.create({
  frame: {gap: 6},
});

export default FieldFrame;
