import type {NotificationPrefs} from '@chalkspot/core/notifications/contract';
import {useTranslation} from 'react-i18next';
import QueryView from '../../components/query/QueryView';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import {
  useNotificationPref,
  useNotificationPrefs,
} from '../../queries/notifications';
import LeadTimePicker from './LeadTimePicker';
import RestrictionNotice from './RestrictionNotice';

interface AlertSwitchProps {
  prefs: NotificationPrefs;
  name: 'reminders' | 'payments' | 'announcements';
}

const AlertSwitch = ({prefs, name}: AlertSwitchProps): React.JSX.Element => {
  const {t} = useTranslation();
  const setting = useNotificationPref(prefs, name);
  return (
    <SwitchRow
      {...setting}
      label={t(`notifications.settings.${name}.label`)}
      hint={t(`notifications.settings.${name}.hint`)}
    />
  );
};

const NotificationSettings = (): React.JSX.Element => {
  const {t} = useTranslation();
  const query = useNotificationPrefs();
  return (
    <Screen title={t('notifications.settings.title')}>
      <QueryView query={query}>
        {prefs => (
          <>
            <RestrictionNotice />
            <AlertSwitch prefs={prefs} name="reminders" />
            <AlertSwitch prefs={prefs} name="payments" />
            <AlertSwitch prefs={prefs} name="announcements" />
            {prefs.reminders && <LeadTimePicker prefs={prefs} />}
            <Text variant="caption">
              {t('notifications.settings.footnote')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default NotificationSettings;
