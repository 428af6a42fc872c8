import { Image, type ImageProps } from 'expo-image';

import type { StoredPath } from '@/domain/ports/files';
import { usePorts } from '@/hooks/usePorts';

interface StoredImageProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  path: StoredPath;
}

/** A picture from private storage. A disk cache would keep a copy after the file is erased. */
export function StoredImage({ path, ...rest }: StoredImageProps) {
  const { files } = usePorts();
  return (
    <Image
      source={{ uri: files.uriOf(path) }}
      cachePolicy="memory"
      draggable={false}
      loading="eager"
      {...rest}
    />
  );
}
