import { offerCameras } from './cameraChoice';
import { offerDocuments, type AddSample } from './documentList';
import { offerPhotos } from './photoList';
import { placePanel } from './placePanel';
import { fromTemplate } from './templates';

export { chosenCamera } from './cameraChoice';

/** Adds the panel of samples to the page, outside the app's own root. */
export function mountDevPage({ addSample }: { addSample: AddSample }) {
  // For screenshots of the app alone.
  if (localStorage.getItem('deckle.panel') === 'hidden') return;

  const panel = fromTemplate('panel');
  offerDocuments(panel, addSample);
  offerPhotos(panel);
  offerCameras(panel);
  placePanel(panel);
}
