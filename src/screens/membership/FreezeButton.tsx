import type {Membership} from '@chalkspot/core/membership/contract';
import {findFreezeBlocker} from '@chalkspot/core/membership/freezeRules';
import type {CalendarDate} from '@chalkspot/core/time';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Text from '../../components/Text';
import FreezeSheet from './FreezeSheet';

interface Props {
  membership: Membership;
  today: CalendarDate;
}

const FreezeButton = ({membership, today}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const blocker = findFreezeBlocker(membership, today);
  return (
    <>
      <Button
        icon="snowflake"
        label={t('membership.freeze.open')}
        isDisabled={blocker !== undefined}
        needsConnection
        onPress={() => setIsSheetOpen(true)}
      />
      {blocker && (
        <Text variant="caption" isCentered>
          {t(`membership.freeze.blocker.${blocker}`)}
        </Text>
      )}
      {isSheetOpen && (
        <FreezeSheet
          membership={membership}
          today={today}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default FreezeButton;
