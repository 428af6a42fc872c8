import type { MarksEngine } from '@/domain/marks';

import type { Binder } from '../bind';
import { takePictureIn } from './takePictureIn';

export const bindMarks = ({ bind, bindLazily }: Binder): MarksEngine => ({
  drawSignature: bindLazily(async () => (await import('./drawSignature')).drawSignature),
  takePictureIn: bind(takePictureIn),
  layOutText: bindLazily(async () => (await import('./text/layOutText')).layOutText),
  writeMarks: bindLazily(async () => (await import('./pdf/writeMarks')).writeMarks),
  signatureFate: bindLazily(async () => (await import('./pdf/signedPdf')).signatureFate),
});
