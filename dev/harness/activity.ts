import {activityRoutes} from '@chalkspot/core/activity/contract';
import {profileRoutes} from '@chalkspot/core/profile/contract';
import type {CalendarDate} from '@chalkspot/core/time';
import type {HttpClient} from './httpClient';
import type {TestGym, TestMember} from './testGym';
import {TEST_NOW} from './testServer';

export const uploadSteps = async (
  member: HttpClient,
  steps: number,
  date: CalendarDate = TEST_NOW.slice(0, 10),
): Promise<void> => {
  await member.callRoute(activityRoutes.putActivity, {
    params: {date},
    body: {steps, calories: 300, activeMin: 40, source: 'healthKit'},
  });
};

export const setLeaderboardOptIn = async (
  member: HttpClient,
  leaderboardOptIn: boolean,
): Promise<void> => {
  await member.callRoute(profileRoutes.updateMember, {
    body: {leaderboardOptIn},
  });
};

/** Creates a member who has opted in and has `steps` this week. */
export const createRankedMember = async (
  gym: TestGym,
  name: string,
  steps: number,
): Promise<TestMember> => {
  const member = await gym.createMember({name});
  await setLeaderboardOptIn(member, true);
  await uploadSteps(member, steps);
  return member;
};
