import {classOfficeRoutes, classRoutes} from '@chalkspot/core/classes/contract';
import type {ServerContext} from '../context';
import type {Queryable} from '../database/connection';
import type {Router} from '../http/router';
import {getBooking, getBookingTotals, listBookings} from './bookings';
import {buildCalendarFile} from './calendar';
import {getNextOccurrence, getUsualClass} from './offers';
import {cancelClass, listRoster, saveClass} from './officeClasses';
import {getClass, listCategories, listClasses} from './schedule';
import {createSeatService, type SeatService} from './seats';

const registerMemberRoutes = (
  router: Router,
  db: Queryable,
  seats: SeatService,
): void => {
  router.addRoute(classRoutes.listClasses, ({caller, query}) =>
    listClasses(db, caller, query),
  );
  router.addRoute(classRoutes.listCategories, ({caller}) =>
    listCategories(db, caller),
  );
  router.addRoute(classRoutes.getUsualClass, ({caller}) =>
    getUsualClass(db, caller),
  );
  router.addRoute(classRoutes.getClass, ({caller, params}) =>
    getClass(db, caller, params.id),
  );
  router.addRoute(classRoutes.getNextOccurrence, ({caller, params}) =>
    getNextOccurrence(db, caller, params.id),
  );
  router.addRoute(classRoutes.bookClass, ({caller, params}) =>
    seats.bookClass(caller, params.id),
  );
  router.addRoute(classRoutes.cancelBooking, ({caller, params, query}) =>
    seats.cancelBooking(caller, params.id, query.expect),
  );
  router.addRoute(classRoutes.listBookings, ({caller, query}) =>
    listBookings(db, caller, query),
  );
  router.addRoute(classRoutes.getBookingTotals, ({caller}) =>
    getBookingTotals(db, caller),
  );
  router.addRoute(classRoutes.getBooking, ({caller, params}) =>
    getBooking(db, caller.memberId, params.id),
  );
  router.addRoute(classRoutes.downloadCalendarEvent, ({caller, params}) =>
    buildCalendarFile(db, caller, params.id),
  );
};

const registerOfficeRoutes = (
  router: Router,
  db: Queryable,
  seats: SeatService,
): void => {
  router.addRoute(classOfficeRoutes.putClass, ({caller, params, body}) =>
    saveClass(db, caller, params.id, body),
  );
  router.addRoute(classOfficeRoutes.cancelClass, ({caller, params}) =>
    cancelClass(db, caller, params.id),
  );
  router.addRoute(classOfficeRoutes.listRoster, ({caller, params, query}) =>
    listRoster(db, caller.gymId, params.id, query.cursor),
  );
  router.addRoute(
    classOfficeRoutes.bookMember,
    ({caller, params: {id, memberId}}) =>
      seats.bookClass({...caller, memberId}, id),
  );
  router.addRoute(
    classOfficeRoutes.removeMember,
    ({caller, params: {id, memberId}}) =>
      seats.cancelBooking({...caller, memberId}, id),
  );
  router.addRoute(
    classOfficeRoutes.markAttendance,
    ({caller, params: {id, memberId}, body}) =>
      seats.markAttendance({...caller, memberId}, id, body.status),
  );
};

export const registerClassRoutes = (
  router: Router,
  {database: {db, pool}}: ServerContext,
): void => {
  const seats = createSeatService(pool);
  registerMemberRoutes(router, db, seats);
  registerOfficeRoutes(router, db, seats);
};
