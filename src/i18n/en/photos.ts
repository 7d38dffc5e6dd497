export const photos = {
  take: 'Photo',
  choose: 'Gallery',
  numbered: 'Photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  remove: 'Remove photo',
  cameraRefused:
    'Standmark is not allowed to use the camera. Choose a photo from the gallery, or allow the camera in the device’s settings.',
  unreadable_one: 'A picture could not be read. Use a JPEG, PNG or WebP file.',
  unreadable_other: '{{count}} pictures could not be read. Use JPEG, PNG or WebP files.',
  missing: { unsent: 'Not sent yet', unreachable: 'Needs a signal' },
  missingHint: {
    unsent: 'This photo is still on the device that took it. It shows here once it has been sent.',
    unreachable: 'This photo has not been opened on this device. It loads when there is a signal.',
  },
} as const;
