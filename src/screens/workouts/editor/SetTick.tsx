import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {useSession} from '../../../contexts/SessionContext';
import {toggleSetDone} from '../../../stores/workouts/setEditing';
import {colors, radii, spacing, toneColors} from '../../../theme';
import {useEditor} from './EditorContext';
import {columnStyles} from './SetColumns';

interface Props {
  entryId: string;
  exerciseId: string;
  setId: string;
  setName: string;
  isDone: boolean;
}

const SetTick = ({
  entryId,
  exerciseId,
  setId,
  setName,
  isDone,
}: Props): React.JSX.Element => {
  const {t, slot, store} = useEditor();
  const {restTimer} = useSession().workouts;
  const toggleDone = (): void => {
    if (toggleSetDone(store, {entryId, setId}) && slot === 'active') {
      restTimer.startRest(exerciseId);
    }
  };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={t('workouts.logger.doneLabel', {setName})}
      hitSlop={{right: spacing.md}}
      onPress={toggleDone}
      style={[columnStyles.done, styles.tick, isDone && styles.done]}>
      <Icon
        name="check-bold"
        color={isDone ? colors.onPrimary : colors.tabBar}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  done: {
    borderColor: toneColors.good.text,
    backgroundColor: toneColors.good.text,
  },
});

export default memo(SetTick);
