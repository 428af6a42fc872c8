// The page only passes strings between the app and the worker.
import { startWorker } from './startWorker';

declare const ReactNativeWebView: { postMessage(message: string): void };

const worker = startWorker(location.href, (message) => ReactNativeWebView.postMessage(message));

// On Android the app's messages arrive on the document, not on the window.
document.addEventListener('message', (event) => worker.send((event as MessageEvent<string>).data));
