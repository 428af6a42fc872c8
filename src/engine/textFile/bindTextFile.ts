import type { TextFileEngine } from '@/domain/textFile';

import type { Binder } from '../bind';
import { readTextPart } from './readTextPart';

export const bindTextFile = ({ bind }: Binder): TextFileEngine => ({
  readTextPart: bind(readTextPart),
});
