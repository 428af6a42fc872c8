import { useWindowDimensions } from 'react-native';

import { BAR_SCALE } from '@/theme/type';

/** Whether the phone's font size is so large that words need the room of the pictures beside them. */
export const useIsTypeLarge = () => useWindowDimensions().fontScale > BAR_SCALE;
