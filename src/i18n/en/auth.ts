export const auth = {
  tagline: 'Your gym, your classes, your lifts.',
  gymCode: 'Gym code',
  gymCodeHint: 'From your welcome e-mail',
  email: 'E-mail',
  password: 'Password',
  signIn: 'Sign in',
  forgotPassword: 'Forgot password',
  resetSent:
    'If {{email}} has an account at this gym, we’ve sent it a link to choose a new password.',
  noMembership: 'No active membership – contact your gym',
  viewReadOnly: 'View billing and documents',
  sessionExpired:
    'Your session has ended. Sign in again; your workouts are safe on this phone.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Reminders on this phone will stop. Any workout that hasn’t synced stays here until you sign in again.',
  staySignedIn: 'Stay signed in',
  security: {
    title: 'Security',
    currentPassword: 'Current password',
    newPassword: 'New password',
    newPasswordHint:
      'At least {{minLength}} characters. Changing it signs out your other devices.',
    changePassword: 'Change password',
    passwordChanged: 'Password changed. Your other devices are signed out.',
    devices: 'Devices',
    devicesHint: 'Lost a phone, or signed in on someone else’s?',
    signOutAll: 'Sign out of all devices',
    signOutAllTitle: 'Sign out of all devices?',
    signOutAllMessage:
      'This phone will be signed out too. Any workout that hasn’t synced stays here until you sign in again.',
  },
} as const;
