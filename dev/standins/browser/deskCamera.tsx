import { type CSSProperties, useImperativeHandle, useState } from 'react';

import type { Camera, ViewfinderProps } from '@/domain/ports/camera';

import { SAMPLE_PHOTOS, samplePhotoUrl } from '../../samples/catalog';

const TORCH_FILTER = 'brightness(1.16)';

/** Enlarged a little, so that the photo's edge never drifts into view. */
const DRIFT: Keyframe[] = [
  'translate(0, 0) rotate(0deg) scale(1.04)',
  'translate(0.7%, -0.4%) rotate(0.3deg) scale(1.05)',
  'translate(-0.3%, 0.5%) rotate(-0.1deg) scale(1.04)',
  'translate(-0.7%, -0.2%) rotate(-0.35deg) scale(1.055)',
  'translate(0.4%, 0.4%) rotate(0.15deg) scale(1.045)',
].map((transform) => ({ transform, easing: 'ease-in-out' }));

function holdByHand(view: HTMLDivElement) {
  if (matchMedia('(prefers-reduced-motion)').matches) return () => {};
  const drift = view.animate(DRIFT, {
    duration: 7000,
    direction: 'alternate',
    iterations: Infinity,
  });
  return () => drift.cancel();
}

async function lightWithTorch(url: string): Promise<string> {
  const photo = Object.assign(new Image(), { src: url });
  await photo.decode();
  const { width, height } = photo;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  context.filter = TORCH_FILTER;
  context.drawImage(photo, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

/** A camera held over the sample pages, which moves on to the next after each shot. */
export function createDeskCamera(): Camera {
  // Outlives the viewfinder, so that adding a page to a scan does not repeat its first one.
  let turn = 0;

  function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
    const [inView, setInView] = useState(SAMPLE_PHOTOS[turn]);

    useImperativeHandle(ref, () => ({
      async shoot() {
        const url = samplePhotoUrl(SAMPLE_PHOTOS[turn]);
        turn = (turn + 1) % SAMPLE_PHOTOS.length;
        setInView(SAMPLE_PHOTOS[turn]);
        return isTorchOn ? lightWithTorch(url) : url;
      },
    }));

    return (
      <div style={styles.lens}>
        <div ref={holdByHand} style={{ ...styles.view, filter: isTorchOn ? TORCH_FILTER : 'none' }}>
          {SAMPLE_PHOTOS.map((photo) => (
            <img
              key={photo}
              src={samplePhotoUrl(photo)}
              alt={`Sample ${photo} on a desk`}
              aria-hidden={photo !== inView}
              onLoad={photo === inView ? onReady : undefined}
              onError={onError}
              style={{ ...styles.photo, opacity: photo === inView ? 1 : 0 }}
            />
          ))}
        </div>
      </div>
    );
  }

  return {
    checkPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    openSettings: async () => {},
    Viewfinder,
  };
}

const styles = {
  lens: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  view: { position: 'absolute', inset: 0, transition: 'filter 150ms' },
  photo: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
    // The delay leaves the page that was shot in view while the shutter blinks.
    transition: 'opacity 300ms 250ms',
  },
} satisfies Record<string, CSSProperties>;
