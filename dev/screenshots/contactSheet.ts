import type { Stop } from './walk';

const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

const STYLE = `
  body { margin: 24px; font: 14px system-ui; color: #0f172a; background: #cbd5e1 }
  nav, div { display: flex; align-items: start; gap: 12px }
  figure { margin: 0 }
  img { zoom: 0.6 }
  li { color: #991b1b; white-space: pre-wrap }`;

const pageOf = (title: string, body: string) =>
  `<!doctype html><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style>${body}`;

export const describeFaults = ({ faults }: Stop) =>
  Object.entries(faults).map(([fault, views]) => `${fault} (${views.join(', ')})`);

function rowOf(stop: Stop) {
  const faults = describeFaults(stop).map((fault) => `<li>${escaped(fault)}`);
  const pictures = stop.pictures.map(
    ({ view, file }) =>
      `<figure><figcaption>${view}</figcaption><a href="${file}"><img src="${file}" alt="${view}"></a></figure>`,
  );
  return `<h2>${stop.name}</h2><ul>${faults.join('')}</ul><div>${pictures.join('')}</div>`;
}

/** A row for each stop, with its views side by side under its faults. */
export const contactSheet = (leg: string, stops: Stop[]) => pageOf(leg, stops.map(rowOf).join(''));

export function indexPage(legs: string[]) {
  const links = legs.map((leg) => `<a href="${leg}/index.html" target="sheet">${leg}</a>`);
  const frame = `<iframe name="sheet" src="${legs[0]}/index.html" style="width: 100%; height: 90vh; border: 0"></iframe>`;
  return pageOf('Deckle’s screens', `<nav>${links.join('')}</nav>${frame}`);
}
