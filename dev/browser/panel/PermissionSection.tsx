import {useStore} from 'zustand';
import {type Controls, controls} from '../controls';

type PermissionName = 'healthPermission' | 'notificationPermission';

interface SelectProps<Name extends PermissionName> {
  name: Name;
  label: string;
  optionLabels: Record<Controls[Name], string>;
}

const PermissionSelect = <Name extends PermissionName>({
  name,
  label,
  optionLabels,
}: SelectProps<Name>): React.JSX.Element => {
  const selectedValue = useStore(controls, state => state[name]);
  return (
    <label>
      {label}
      <select
        value={selectedValue}
        onChange={({target}) => controls.setState({[name]: target.value})}>
        {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
};

const PermissionSection = (): React.JSX.Element => (
  <section>
    <h2>Permissions</h2>
    <PermissionSelect
      name="healthPermission"
      label="Health"
      optionLabels={{
        notAsked: 'Not asked',
        granted: 'Allowed',
        grantedWithoutData: 'Allowed, no data',
        denied: 'Denied',
        installRequired: 'Not installed',
        unavailable: 'Unsupported',
      }}
    />
    <PermissionSelect
      name="notificationPermission"
      label="Notifications"
      optionLabels={{
        granted: 'Allowed',
        inexactAlarms: 'No exact alarms',
        blocked: 'Blocked',
      }}
    />
  </section>
);

export default PermissionSection;
