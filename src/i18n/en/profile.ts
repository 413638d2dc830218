export const profile = {
  title: 'Profile',
  edit: 'Edit profile',
  name: 'Name',
  phone: 'Phone number',
  birthDate: 'Birth date',
  fitnessGoal: 'Fitness goal',
  fitnessGoalPlaceholder: 'What are you training for?',
  emailNote: 'You sign in as {{email}}. Your gym can change that for you.',
  saved: 'Profile saved',
  discardTitle: 'Discard your changes?',
  keepEditing: 'Keep editing',
  photo: {
    label: 'Profile photo',
    camera: 'Take photo',
    gallery: 'Choose photo',
    saved: 'Photo saved',
    remove: 'Remove photo',
    removeTitle: 'Remove your photo?',
    keep: 'Keep photo',
    failure: {
      cameraUnavailable: 'The camera isn’t available. Choose a photo instead.',
      permissionDenied:
        'Allow Chalkspot to use your camera and photos in Settings.',
      unreadable: 'We can’t read that photo. Choose a JPEG or PNG.',
    },
  },
} as const;
