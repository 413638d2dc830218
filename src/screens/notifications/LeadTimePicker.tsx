import {
  type NotificationPrefs,
  REMINDER_LEAD_MINUTES,
} from '@chalkspot/core/notifications/contract';
import {Picker} from '@react-native-picker/picker';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';
import {useIsOffline} from '../../contexts/RuntimeContext';
import {useNotificationPref} from '../../queries/notifications';
import {colors, radii, textVariants} from '../../theme';

const LeadTimePicker = ({
  prefs,
}: {
  prefs: NotificationPrefs;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {value, onChange} = useNotificationPref(prefs, 'reminderLeadMin');
  return (
    <Card>
      <Text>{t('notifications.settings.leadTime')}</Text>
      <Picker
        accessibilityLabel={t('notifications.settings.leadTime')}
        enabled={!isOffline}
        selectedValue={value}
        onValueChange={(_minutes, index) =>
          onChange(REMINDER_LEAD_MINUTES[index] ?? value)
        }
        dropdownIconColor={colors.text}
        style={[styles.text, styles.picker, isOffline && styles.disabled]}
        itemStyle={[styles.text, styles.wheel]}>
        {REMINDER_LEAD_MINUTES.map(minutes => (
          <Picker.Item
            key={minutes}
            value={minutes}
            label={t(`notifications.settings.leadTimes.minutes${minutes}`)}
          />
        ))}
      </Picker>
    </Card>
  );
};

const styles = StyleSheet.create({
  text: {...textVariants.body, color: colors.text},
  picker: {
    minHeight: 50,
    borderWidth: 0,
    borderRadius: radii.card,
    backgroundColor: colors.row,
  },
  wheel: {height: 120},
  // iOS ignores `enabled`.
  disabled: {opacity: 0.5, pointerEvents: 'none'},
});

export default LeadTimePicker;
