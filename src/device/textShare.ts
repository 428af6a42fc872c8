import { Share } from 'react-native';

import type { TextShare } from '@/domain/ports/system';

/** expo-sharing sends files only. */
export const textShare: TextShare = {
  share: async (message) => void (await Share.share({ message })),
};
