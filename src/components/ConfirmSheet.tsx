import type {PropsWithChildren} from 'react';
import {colors} from '../theme';
import Button, {type ButtonProps} from './Button';
import Sheet from './Sheet';
import Text from './Text';

interface Props {
  title: string;
  message?: string;
  confirmButton: ButtonProps;
  dismissLabel: string;
  onClose(): void;
}

/** Asks before an action. `children` go above the message. */
const ConfirmSheet = ({
  title,
  message,
  confirmButton,
  dismissLabel,
  onClose,
  children,
}: PropsWithChildren<Props>): React.JSX.Element => (
  <Sheet title={title} onClose={onClose}>
    {children}
    {message !== undefined && (
      <Text color={colors.textMuted} isCentered>
        {message}
      </Text>
    )}
    <Button {...confirmButton} />
    <Button variant="secondary" label={dismissLabel} onPress={onClose} />
  </Sheet>
);

export default ConfirmSheet;
