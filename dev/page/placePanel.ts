import { find, fromTemplate } from './templates';

/** Where dev/public/frame.css starts to draw the phone. */
const WIDE_WINDOW = '(min-width: 860px)';

/** Shows the panel beside the phone where there is room, and otherwise behind an edge tab. */
export function placePanel(panel: HTMLElement) {
  const wideWindow = matchMedia(WIDE_WINDOW);
  const drawer = fromTemplate('drawer');
  const dialog = find<HTMLDialogElement>(drawer, 'dialog');

  function arrange() {
    if (wideWindow.matches) {
      dialog.close();
      drawer.remove();
      document.body.append(panel);
      return;
    }
    if (!drawer.isConnected) document.body.append(drawer);
    // A closed panel leaves the page, so that a search for text finds only the app's.
    if (dialog.open) dialog.append(panel);
    else panel.remove();
  }

  find(drawer, '.edge-tab').addEventListener('click', () => {
    dialog.showModal();
    arrange();
  });
  dialog.addEventListener('close', arrange);
  wideWindow.addEventListener('change', arrange);
  arrange();
}
