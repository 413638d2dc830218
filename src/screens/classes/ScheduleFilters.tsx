import {useTranslation} from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import HorizontalScroll from '../../components/HorizontalScroll';
import SelectChip from '../../components/SelectChip';
import {useCategories} from '../../queries/classes/schedule';
import {useGym} from '../../queries/gyms';
import type {ScheduleFilter} from '../../tasks/classes/scheduleFilter';

interface Props {
  filter: ScheduleFilter;
  onChange(filter: ScheduleFilter): void;
}

const ScheduleFilters = ({filter, onChange}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {branches} = useGym();
  // The remembered category keeps its chip after it has left the timetable.
  const categories = new Set([null, ...useCategories(), filter.category]);
  return (
    <HorizontalScroll>
      {branches.length > 1 && (
        <SelectChip
          label={t('classes.schedule.branch')}
          icon="map-marker-outline"
          options={[
            {value: null, label: t('classes.schedule.allBranches')},
            ...branches.map(({id, name}) => ({value: id, label: name})),
          ]}
          value={filter.branchId}
          onChange={branchId => onChange({...filter, branchId})}
        />
      )}
      <ChipGroup
        label={t('classes.schedule.category')}
        options={[...categories].map(value => ({
          value,
          label: value ?? t('common.all'),
        }))}
        value={filter.category}
        onChange={category => onChange({...filter, category})}
      />
    </HorizontalScroll>
  );
};

export default ScheduleFilters;
