import { router, useNavigation } from 'expo-router';

import type { Document } from '@/domain/document';
import { toAppError } from '@/domain/errors';
import type { Shutter } from '@/domain/ports/camera';
import { datedName } from '@/utils/wording';

import { type ImportRequest, useImport } from '../imports/useImport';
import { useBusy } from '../useBusy';
import { usePorts } from '../usePorts';
import { useServices } from '../useServices';

export const ONE_PHOTO: ImportRequest = {
  folderId: null,
  types: ['jpeg', 'png'],
  multiple: false,
  photosFor: '/tools/ocr',
};

/** One photo, which joins the library and returns to the OCR form. */
export function useOcrCamera() {
  const { library, holdIncoming } = useServices();
  const { clock, haptics } = usePorts();
  const navigation = useNavigation();
  const importFiles = useImport();
  const [isBusy, whileBusy] = useBusy();

  function finish(photo: Document | undefined) {
    // After Back, the photo is kept but must not steer another screen.
    if (!photo || !navigation.isFocused()) return;
    router.dismissTo({ pathname: '/tools/ocr', params: { ids: photo.id } });
  }

  async function takePhoto(shutter: Shutter) {
    haptics.tick();
    const uri = await shutter.shoot().catch((error: unknown) => {
      throw toAppError(error, 'cameraFailed', 'Try again.');
    });
    return library.addFile({ uri, name: datedName('Photo', clock.now()) }, null);
  }

  return {
    isBusy,
    shoot: (shutter: Shutter) =>
      whileBusy(() => takePhoto(shutter).finally(holdIncoming()).then(finish)),
    pickFromGallery: () => whileBusy(async () => finish((await importFiles(ONE_PHOTO)).at(0))),
  };
}
