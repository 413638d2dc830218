export const openNotificationSettings = async (phone, member) => {
  await phone.signIn(member);
  await phone.tapTab('More');
  await phone.tapButton('Notification settings');
};
