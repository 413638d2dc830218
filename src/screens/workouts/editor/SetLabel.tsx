import type {Lift} from '@chalkspot/core/workouts/exerciseSchemas';
import {memo} from 'react';
import {View} from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {colors, toneColors} from '../../../theme';
import {formatLift} from '../format';
import {useEditor} from './EditorContext';
import {columnStyles, MAX_COLUMN_FONT_SCALE} from './SetColumns';

interface Props {
  setNumber: number;
  isWarmUp: boolean;
  isRecord: boolean;
  lastSet?: Lift;
}

/** The "Set" and "Last time" cells of a row. */
const SetLabel = ({
  setNumber,
  isWarmUp,
  isRecord,
  lastSet,
}: Props): React.JSX.Element => {
  const {t, slot} = useEditor();
  return (
    <>
      {isRecord ? (
        <View
          accessible
          role="img"
          aria-label={t('workouts.summary.newRecord')}
          style={columnStyles.set}>
          <Icon name="trophy" size={22} color={colors.trophy} />
        </View>
      ) : (
        <Text
          variant="strong"
          isCentered
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          color={isWarmUp ? toneColors.warning.text : undefined}
          style={columnStyles.set}>
          {isWarmUp ? t('workouts.logger.warmUpMark') : setNumber}
        </Text>
      )}
      {slot === 'active' && (
        <Text
          variant="caption"
          isCentered
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          style={columnStyles.lastTime}>
          {lastSet ? formatLift(t, lastSet, 'shortLift') : '–'}
        </Text>
      )}
    </>
  );
};

export default memo(SetLabel);
