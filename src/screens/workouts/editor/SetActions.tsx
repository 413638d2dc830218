import {
  insertSet,
  removeSet,
  updateSets,
} from '@chalkspot/core/workouts/draftEdits';
import {memo} from 'react';
import {type AccessibilityProps, StyleSheet, View} from 'react-native';
import Icon, {type IconName} from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {useToast} from '../../../contexts/ToastContext';
import type {FieldSelection} from '../../../stores/workouts/draftStore';
import {selectField} from '../../../stores/workouts/setEditing';
import {colors, spacing} from '../../../theme';
import {useEditor} from './EditorContext';
import {MAX_COLUMN_FONT_SCALE} from './SetColumns';

interface ActionProps extends AccessibilityProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

interface Props {
  selection: FieldSelection;
  isWarmUp: boolean;
}

const Action = ({
  icon,
  label,
  ...touchableProps
}: ActionProps): React.JSX.Element => (
  <Touchable aria-label={label} {...touchableProps} style={styles.action}>
    <Icon name={icon} size={20} color={colors.textMuted} />
    <Text
      variant="label"
      maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
      color={colors.textMuted}>
      {label}
    </Text>
  </Touchable>
);

const SetActions = ({selection, isWarmUp}: Props): React.JSX.Element => {
  const {showToast} = useToast();
  const {t, store, showLimitError} = useEditor();
  const {entryId, setId, isTyping} = selection;

  const removeWithUndo = (): void => {
    const sets =
      store.getState().draft?.entries.find(({id}) => id === entryId)?.sets ??
      [];
    const set = sets.find(({id}) => id === setId);
    if (!set) {
      return;
    }
    store.setState({selection: null});
    store.editEntry(entryId, entry => removeSet(entry, setId));
    showToast({
      tone: 'info',
      message: t('workouts.logger.setRemoved'),
      action: {
        label: t('common.undo'),
        onPress: () =>
          showLimitError(
            store.editEntry(entryId, entry =>
              insertSet(entry, set, sets.indexOf(set)),
            ),
          ),
      },
    });
  };

  return (
    <View style={styles.row}>
      <Action
        icon={isTyping ? 'keyboard-close' : 'keyboard-outline'}
        label={t(
          isTyping ? 'workouts.logger.hideKeyboard' : 'workouts.logger.type',
        )}
        aria-label={t(
          isTyping
            ? 'workouts.logger.hideKeyboardLabel'
            : 'workouts.logger.type',
        )}
        onPress={() => selectField(store, selection, {isTyping: !isTyping})}
      />
      <Action
        role="checkbox"
        aria-checked={isWarmUp}
        icon={isWarmUp ? 'checkbox-marked' : 'checkbox-blank-outline'}
        label={t('workouts.logger.warmUp')}
        onPress={() =>
          store.editEntry(entryId, entry =>
            updateSets(entry, [setId], {warmUp: !isWarmUp}),
          )
        }
      />
      <Action
        icon="trash-can-outline"
        label={t('workouts.logger.remove')}
        aria-label={t('workouts.logger.removeSet')}
        onPress={removeWithUndo}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});

export default memo(SetActions);
