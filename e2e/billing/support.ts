export const openBilling = async phone => {
  await phone.tapTab('More');
  await phone.tapButton('Billing');
};

export const signInToBilling = async (phone, member) => {
  await phone.signIn(member);
  await openBilling(phone);
};

/** Opens the stand-in payment sheet for the preselected €20. */
export const startCheckout = async phone => {
  await phone.tapButton('Top up');
  await phone.tapButton('Pay €20.00');
};

export const getBalance = phone =>
  phone.getText('Wallet balance').locator('+ *');
