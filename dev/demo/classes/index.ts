import type {DemoArea} from '../demo';
import {classOfficeActions} from './officeActions';
import {seedPastBookings} from './pastBookings';
import {seedUpcomingClasses} from './upcomingClasses';

export const classesDemo: DemoArea = {
  seed: async demo => {
    await seedPastBookings(demo);
    await seedUpcomingClasses(demo);
  },
  actions: classOfficeActions,
};
