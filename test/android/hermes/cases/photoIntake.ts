import { AppError } from '@/domain/errors';
import type { PhotoCodec } from '@/domain/ports/photos';
import { openFileReader } from '@/engine/fileReader';
import { readPictureHeader } from '@/engine/image/pictureHeader';
import { takePhotoIn } from '@/engine/image/takePhotoIn';

import type { Cases, Inputs } from '../../../../dev/hermes/cases';
import { memoryFiles } from '../memoryFiles';

const takeIn = (name: string) => async (inputs: Inputs) => {
  const files = memoryFiles(inputs);
  const askedOfCodec: unknown[] = [];
  const photoCodec: PhotoCodec = {
    async recode(source, _target, options) {
      askedOfCodec.push(options);
      const { widthPx, heightPx } = await readPictureHeader(await openFileReader(files, source));
      return { widthPx, heightPx };
    },
  };
  try {
    const size = await takePhotoIn({ files, photoCodec }, `data/${name}`, 'data/photo');
    return [size, askedOfCodec[0] ?? (await files.read('data/photo'))];
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return [error.code, error.reason];
  }
};

export const cases: Cases = {
  'a camera shot loses its metadata': takeIn('upright'),
  'a turned photo goes to the codec': takeIn('turned'),
  'a transparent picture stays a PNG': takeIn('transparent'),
  'half a photo is refused': takeIn('cutShort'),
  'a huge picture is refused': takeIn('huge'),
  'text is refused': takeIn('text'),
};
