import { deleteSignature, insertSignature, selectSignatures } from '@/db/signatures';
import { AppError } from '@/domain/errors';
import type { Ink, Signature } from '@/domain/marks';

import type { Core } from '../core';

export function createSignatures({ db, engine, storage, leftovers, changes, clock, newId }: Core) {
  return {
    list: () => selectSignatures(db),

    async save(ink: Ink): Promise<Signature> {
      if (ink.strokes.every((stroke) => stroke.length === 0)) {
        throw new AppError('cannotSave', 'Draw your signature first.');
      }
      const saved = await storage.write(async (write) => {
        const imagePath = write.newPath('signatures', 'png');
        const size = await engine.drawSignature(ink, imagePath);
        const signature = { id: newId(), imagePath, ...size };
        await write.commit((tx) => insertSignature(tx, signature, clock.now()));
        return signature;
      });
      changes.emit('signatures');
      return saved;
    },

    /** Documents that it was placed on keep their own copies. */
    async remove(id: string): Promise<void> {
      await storage.commit((tx) => deleteSignature(tx, id));
      changes.emit('signatures');
      await leftovers.clear();
    },
  };
}
