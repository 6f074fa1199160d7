export type OwnerCheck = 'confirmed' | 'refused' | 'noDeviceCode';
