import type {EntryBlocker} from '@chalkspot/core/membership/milestones';
import {useTranslation} from 'react-i18next';
import Text from '../../components/Text';
import {formatFullDate} from '../../i18n/format';
import EntryQr from './EntryQr';

interface Props {
  blocker: EntryBlocker;
  maxSide?: number;
}

const BlockedEntryCode = ({blocker, maxSide}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  return (
    <>
      <EntryQr maxSide={maxSide} />
      <Text variant="heading" isCentered>
        {t(`membership.entry.blocked.${blocker.kind}`, {
          date: formatFullDate(blocker.date),
        })}
      </Text>
    </>
  );
};

export default BlockedEntryCode;
