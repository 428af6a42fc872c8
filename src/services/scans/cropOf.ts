import { isValidCrop, WHOLE_PHOTO } from '@/domain/geometry';
import type { Detection, ScanPage } from '@/domain/scan';

export type Crop = Pick<ScanPage, 'corners' | 'cropSource'>;

export const UNSURE_CROP: Crop = { corners: WHOLE_PHOTO, cropSource: 'unsure' };

export const cropOf = ({ corners, isSure }: Detection): Crop =>
  isValidCrop(corners) ? { corners, cropSource: isSure ? 'detected' : 'unsure' } : UNSURE_CROP;
