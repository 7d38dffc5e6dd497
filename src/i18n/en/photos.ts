export const photos = {
  source: { camera: 'Photo', gallery: 'Gallery' },
  numbered: 'Photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  remove: 'Remove photo',
  cameraRefused:
    'Standmark cannot use the camera. Pick from the gallery, or allow the camera in the device’s settings.',
  unreadable: 'A file could not be read as a picture. Use JPEG, PNG or WebP.',
  missing: { unsent: 'Not sent yet', unreachable: 'Needs a signal', failed: 'Not loaded' },
  missingHint: {
    unsent: 'This photo is still on the device that took it. It shows here once it has been sent.',
    unreachable: 'This photo is not on this device yet. It loads when there is a signal.',
    failed: 'This photo could not be loaded. Check that the device has free space.',
  },
} as const;
