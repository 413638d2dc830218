import {profileRoutes} from '@chalkspot/core/profile/contract';

export const getStoredStepGoal = async member =>
  (await member.callRoute(profileRoutes.getMember, {})).stepGoal;

export const openActivity = async (phone, member) => {
  await phone.signIn(member);
  await phone.tapTab('Activity');
};

export const saveStepGoal = async (phone, text) => {
  await phone.tapButton(/Step goal$/);
  await phone.getField('Steps a day').fill(text);
  await phone.tapButton('Save');
};
