import {listDoneLifts, listDraftSets} from '@chalkspot/core/workouts/draft';
import {sumVolumeKg} from '@chalkspot/core/workouts/results';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {useSession} from '../../../contexts/SessionContext';
import {joinDetails} from '../../../i18n/format';
import type {DraftState} from '../../../stores/workouts/draftStore';
import {colors, spacing} from '../../../theme';
import {MAX_COLUMN_FONT_SCALE} from '../editor/SetColumns';
import {formatClock, formatVolume} from '../format';
import {useSecondsSince} from './clockHooks';

const selectTotals = ({
  draft,
}: DraftState): {setCount: number; volumeKg: number} => {
  const lifts = draft ? listDoneLifts(listDraftSets(draft)) : [];
  return {setCount: lifts.length, volumeKg: sumVolumeKg(lifts)};
};

const StatusText = ({children}: {children: string}): React.JSX.Element => (
  <Text variant="caption" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
    {children}
  </Text>
);

const ElapsedTime = ({startedAt}: {startedAt: string}): React.JSX.Element => (
  <StatusText>{formatClock(useSecondsSince(Date.parse(startedAt)))}</StatusText>
);

const Totals = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {setCount, volumeKg} = useStore(
    useSession().workouts.drafts.active,
    useShallow(selectTotals),
  );
  return (
    <StatusText>
      {joinDetails(
        t('workouts.setCount', {count: setCount}),
        formatVolume(t, volumeKg),
      )}
    </StatusText>
  );
};

const LoggerStatus = ({startedAt}: {startedAt: string}): React.JSX.Element => {
  const {t} = useTranslation();
  const isStored = useStore(
    useSession().workouts.drafts.active,
    state => state.isStored,
  );
  return (
    <View style={styles.row}>
      <ElapsedTime startedAt={startedAt} />
      <Totals />
      <View style={styles.storage}>
        <Icon
          name={isStored ? 'cellphone-check' : 'cellphone-remove'}
          size={16}
          color={colors.textMuted}
        />
        <StatusText>
          {t(isStored ? 'workouts.logger.saved' : 'workouts.logger.notSaved')}
        </StatusText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  storage: {flexDirection: 'row', alignItems: 'center', gap: 2},
});

export default LoggerStatus;
