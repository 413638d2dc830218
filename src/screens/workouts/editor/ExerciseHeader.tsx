import type {Target} from '@chalkspot/core/workouts/programSchemas';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import {colors, spacing} from '../../../theme';
import {formatTarget} from '../format';
import {useEditor} from './EditorContext';
import ExerciseSheet from './ExerciseSheet';

interface Props {
  entryId: string;
  exerciseName: string;
  target: Target | null;
  note: string;
}

const ExerciseHeader = ({
  entryId,
  exerciseName,
  target,
  note,
}: Props): React.JSX.Element => {
  const {t, store} = useEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => {
    store.setState({selection: null});
    setIsSheetOpen(true);
  };
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text variant="heading" role="heading">
          {exerciseName}
        </Text>
        {target && (
          <Text variant="caption">
            {t('workouts.coachTarget', {target: formatTarget(t, target)})}
          </Text>
        )}
        {note.trim() !== '' && (
          <Text variant="caption" color={colors.primary}>
            {note}
          </Text>
        )}
      </View>
      <IconButton
        icon="dots-vertical"
        label={t('workouts.entry.options', {exercise: exerciseName})}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <ExerciseSheet
          entryId={entryId}
          exerciseName={exerciseName}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  texts: {flex: 1, gap: 3},
});

export default memo(ExerciseHeader);
