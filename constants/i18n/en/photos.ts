export const photos = {
  label: 'Photo (optional)',
  camera: 'Take photo',
  library: 'Choose photo',
  attached: 'Attached photo',
  remove: 'Remove photo',
  camera_denied: 'Liwan needs permission to use your camera.',
  camera_failed: "The camera couldn't open. Choose a saved photo instead.",
  unreadable: 'This file is not a photo we can open, or it is too large. Choose another.',
} as const;
