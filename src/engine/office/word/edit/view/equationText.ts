import { child, children, textOf, type XmlElement } from '../../../xml/tree';
import { valueOf } from '../../format/values';

const NEEDS_NO_BRACKETS = /^(.?|[\d.]+|\([^()]*\))$/;

const grouped = (text: string) => (NEEDS_NO_BRACKETS.test(text) ? text : `(${text})`);

/** On one line, as it would be typed: `(a+b)/2`, `x^2`. */
export function textOfEquation(node: XmlElement): string {
  const { tag } = node;
  if (tag === 't') return textOf(node);
  if (tag.endsWith('Pr') || tag === 'del') return '';
  const stated = (name: string, usual: string) => valueOf(child(node, `${tag}Pr`), name) ?? usual;
  const parts = children(node).map(textOfEquation).filter(Boolean);
  const text = parts.join('');
  switch (tag) {
    case 'f':
      return parts.map(grouped).join(stated('type', 'bar') === 'noBar' ? '¦' : '/');
    case 'sup':
      return text && `^${grouped(text)}`;
    case 'sub':
    case 'lim':
      return text && `_${grouped(text)}`;
    case 'rad':
      return `√${grouped(parts.join('&'))}`;
    case 'd':
      return stated('begChr', '(') + parts.join(stated('sepChr', '|')) + stated('endChr', ')');
    case 'nary':
      return stated('chr', '∫') + parts.join(' ');
    case 'func':
    case 'mr':
      return parts.join(' ');
    default:
      return parts.join(tag === 'm' || tag === 'eqArr' || tag === 'oMathPara' ? '; ' : '');
  }
}
