import {authExamples} from './auth';
import {billingExamples} from './billing';
import {classExamples} from './classes';
import type {RouteExample} from './example';
import {membershipExamples} from './membership';
import {notificationExamples} from './notifications';
import {profileExamples} from './profile';
import {workoutExamples} from './workouts';

/** One valid request for each route of the contract, for the contract tests and the benchmark. */
export const ROUTE_EXAMPLES: RouteExample[] = [
  ...authExamples,
  ...profileExamples,
  ...membershipExamples,
  ...classExamples,
  ...workoutExamples,
  ...billingExamples,
  ...notificationExamples,
];
