export const openSchedule = async (phone, member) => {
  await phone.signIn(member);
  await phone.tapTab('Classes');
};

export const openUpcoming = async (phone, member) => {
  await openSchedule(phone, member);
  await phone.tapTab('My bookings');
};

export const openPast = async (phone, member) => {
  await openUpcoming(phone, member);
  await phone.tapTab('Past');
};
