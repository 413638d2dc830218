import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../api/errors';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import {useIsOffline} from '../../contexts/RuntimeContext';
import {useSession} from '../../contexts/SessionContext';
import {useEntryCodeQuery} from '../../queries/entryCode';
import {startFullBrightness} from '../../tasks/membership/fullBrightness';
import EntryQr from './EntryQr';
import {useSecondsLeft} from './useSecondsLeft';

const MissingCodeNotice = ({
  error,
}: {
  error: Error | null;
}): React.JSX.Element => {
  const {t} = useTranslation();
  if (useIsOffline()) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message={t('membership.entry.connectToRefresh')}
      />
    );
  }
  return error ? (
    <Notice tone="bad" message={describeError(error, t)} />
  ) : (
    <Notice tone="info" icon="sync" message={t('membership.entry.loading')} />
  );
};

const LiveEntryCode = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {services} = useSession();
  const isOffline = useIsOffline();
  const {data, error} = useEntryCodeQuery();
  const seconds = useSecondsLeft(data?.deadlineMs ?? 0);
  const code = seconds > 0 ? data?.code : undefined;
  useEffect(() => startFullBrightness(services), [services]);
  return (
    <>
      <EntryQr code={code} />
      {code ? (
        <>
          <Text variant="heading" isCentered>
            {t('membership.entry.instruction')}
          </Text>
          <Text variant="caption" isCentered>
            {t(
              isOffline
                ? 'membership.entry.offlineValidFor'
                : 'membership.entry.validFor',
              {seconds},
            )}
          </Text>
        </>
      ) : (
        <MissingCodeNotice error={error} />
      )}
    </>
  );
};

export default LiveEntryCode;
