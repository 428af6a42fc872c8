const STORAGE_KEY = 'deckle.camera';

export const chosenCamera = (): 'desk' | 'webcam' =>
  localStorage.getItem(STORAGE_KEY) === 'webcam' ? 'webcam' : 'desk';

export function offerCameras(panel: HTMLElement) {
  for (const option of panel.querySelectorAll<HTMLInputElement>('.cameras input')) {
    option.checked = option.value === chosenCamera();
    option.addEventListener('change', () => {
      localStorage.setItem(STORAGE_KEY, option.value);
      // The app is handed its camera once, as it starts.
      location.reload();
    });
  }
}
