import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../theme';
import Button, {type ButtonProps} from './Button';
import Icon, {type IconName} from './Icon';
import Text from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What the member can do next. */
  message: string;
  action?: ButtonProps;
}

const EmptyState = ({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): React.JSX.Element => (
  <View style={styles.container}>
    <Icon name={icon} size={48} />
    <Text variant="figure" isCentered>
      {title}
    </Text>
    <Text color={colors.textMuted} isCentered>
      {message}
    </Text>
    {action && <Button isCompact {...action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.xl,
    paddingVertical: 40,
  },
});

export default EmptyState;
