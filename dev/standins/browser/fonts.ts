import { type Face, fileOfFace, type Fonts, nameOfFace } from '@/domain/ports/fonts';

const addressOf = (face: Face) => `/generated/pdf-host/${fileOfFace(face)}`;

export const servedFonts: Fonts = {
  read(face) {
    const request = new XMLHttpRequest();
    request.open('GET', addressOf(face), false);
    // A request that does not wait gives only text. This character set keeps each byte in a low half.
    request.overrideMimeType('text/plain; charset=x-user-defined');
    request.send();
    if (request.status !== 200) throw new Error(`Could not load ${face}: ${request.status}`);
    const text = request.responseText;
    const bytes = new Uint8Array(text.length);
    for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
    return bytes;
  },
  async install(face) {
    document.fonts.add(await new FontFace(nameOfFace(face), `url(${addressOf(face)})`).load());
  },
};
