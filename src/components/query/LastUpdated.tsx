import {format} from 'date-fns/format';
import {isToday} from 'date-fns/isToday';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOffline} from '../../contexts/RuntimeContext';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {colors, spacing} from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import type {QueryStatus} from './queryStatus';

const SLOW_FETCH_THRESHOLD_MS = 1500;

const useIsFetchSlow = (isFetching: boolean): boolean => {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) {
      return undefined;
    }
    const timeout = setTimeout(() => setIsSlow(true), SLOW_FETCH_THRESHOLD_MS);
    return () => {
      clearTimeout(timeout);
      setIsSlow(false);
    };
  }, [isFetching]);
  return isSlow;
};

/** Says how old the data of `query` is while offline, or while its refresh is slow or has failed. */
const LastUpdated = ({
  query,
}: {
  query: QueryStatus;
}): React.JSX.Element | null => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const isSlow = useIsFetchSlow(query.isFetching);
  const hasLoaded = query.dataUpdatedAt > 0;
  const isOutdated = hasLoaded && (isSlow || query.error !== null);
  if (!isOffline && !isOutdated) {
    return null;
  }
  const time = format(
    query.dataUpdatedAt,
    isToday(query.dataUpdatedAt)
      ? DATE_PATTERNS.time
      : DATE_PATTERNS.dayMonthTime,
  );
  const ageMessage = t(
    isOffline ? 'common.offlineLastUpdated' : 'common.lastUpdated',
    {time},
  );
  return (
    <View aria-live="polite" style={styles.row}>
      <Icon
        name={isOffline ? 'cloud-off-outline' : 'history'}
        size={16}
        color={colors.textMuted}
      />
      <Text variant="caption">
        {hasLoaded ? ageMessage : t('common.offline')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});

export default LastUpdated;
