import {randomUUID} from 'node:crypto';
import {
  type Attendance,
  classOfficeRoutes,
  classRoutes,
  type OfficeClass,
} from '@chalkspot/core/classes/contract';
import type {
  Booking,
  CancelTerms,
  ClassSession,
} from '@chalkspot/core/classes/records';
import {DAY_MS} from '@chalkspot/core/time';
import type {HttpClient} from './httpClient';
import type {TestGym, TestMember} from './testGym';
import type {TestServer} from './testServer';

export interface TestClass {
  id: string;
  /** Sends the class again from the back office, with `changes`. */
  putClass(changes?: Partial<OfficeClass>): Promise<ClassSession>;
  cancelClass(): Promise<ClassSession>;
  bookAs(member: HttpClient): Promise<Booking>;
  cancelAs(member: HttpClient, expectedTerms?: CancelTerms): Promise<Booking>;
  removeMember(member: TestMember): Promise<Booking>;
  markAttendance(member: TestMember, status: Attendance): Promise<Booking>;
}

/** Creates a class, by default Spin 45 at 18:00 Berlin time on the day of TEST_NOW. */
export const createTestClass = async (
  {office, branchId}: TestGym,
  fields?: Partial<OfficeClass>,
): Promise<TestClass> => {
  const id = randomUUID();
  const params = {id};
  const testClass: TestClass = {
    id,
    putClass: changes =>
      office.callRoute(classOfficeRoutes.putClass, {
        params,
        body: {
          branchId,
          name: 'Spin 45',
          category: 'Cycle',
          coachName: 'Dana',
          startsAt: '2027-01-07T17:00:00.000Z',
          durationMin: 45,
          capacity: 10,
          ...fields,
          ...changes,
        },
      }),
    cancelClass: () =>
      office.callRoute(classOfficeRoutes.cancelClass, {params}),
    bookAs: member => member.callRoute(classRoutes.bookClass, {params}),
    cancelAs: (member, expect) =>
      member.callRoute(classRoutes.cancelBooking, {params, query: {expect}}),
    removeMember: member =>
      office.callRoute(classOfficeRoutes.removeMember, {
        params: {id, memberId: member.id},
      }),
    markAttendance: (member, status) =>
      office.callRoute(classOfficeRoutes.markAttendance, {
        params: {id, memberId: member.id},
        body: {status},
      }),
  };
  await testClass.putClass();
  return testClass;
};

/** Creates a class with one seat, which the new member `seatHolder` has booked. */
export const createFullClass = async (
  gym: TestGym,
  fields?: Partial<OfficeClass>,
): Promise<TestClass & {seatHolder: TestMember}> => {
  const testClass = await createTestClass(gym, {capacity: 1, ...fields});
  const seatHolder = await gym.createMember({name: 'Sam Kelly'});
  await testClass.bookAs(seatHolder);
  return {...testClass, seatHolder};
};

/** Creates a past class that `member` booked a day ahead and attended. */
export const createAttendedClass = async (
  {clock}: TestServer,
  gym: TestGym,
  member: TestMember,
  fields: Partial<OfficeClass> & Pick<OfficeClass, 'startsAt'>,
): Promise<TestClass> => {
  const now = clock.getNow();
  const testClass = await createTestClass(gym, fields);
  clock.setNow(new Date(Date.parse(fields.startsAt) - DAY_MS));
  await testClass.bookAs(member);
  clock.setNow(now);
  await testClass.markAttendance(member, 'attended');
  return testClass;
};
