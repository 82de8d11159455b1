import { Platform } from 'react-native';

// Each platform's policy names only its own services, as App Review requires.
export const LEGAL_SECTIONS = {
  privacy: [
    'photos',
    'permissions',
    ...(Platform.OS === 'android'
      ? (['modelDownload', 'googleDrive'] as const)
      : (['iCloud'] as const)),
    'purchases',
    'sharing',
    'deletion',
    'contact',
  ],
  terms: [
    'license',
    'content',
    'subscription',
    'cancellation',
    'lapse',
    'warranty',
    'changes',
    'contact',
  ],
} as const;

export type LegalDocumentName = keyof typeof LEGAL_SECTIONS;
