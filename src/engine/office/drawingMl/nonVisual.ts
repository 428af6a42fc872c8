import { child, type XmlElement } from '../xml/tree';

/** Each kind of object has its own name for this element. A shape in Word has none. */
const holderOf = (object: XmlElement) =>
  object.children.find(({ tag }) => tag.startsWith('nv')) ?? object;

/** Holds an object's name and link, and says whether it is hidden. */
export const identityOf = (object: XmlElement) => child(holderOf(object), 'cNvPr');

/** Holds what only a slide's objects have: a placeholder's role, a video, a sound. */
export const slideRoleOf = (object: XmlElement) => child(holderOf(object), 'nvPr');

export const placeholderOf = (object: XmlElement) => child(slideRoleOf(object), 'ph');
