import { Dimensions, type TextProps } from 'react-native';

const USUAL_FONT_PX = 16;
const TEXTS = '#root :is([dir], [dir] span)';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** React Native for Web drops these two props, so they are read from React's record of the element. */
function largestScaleOf(element: Element) {
  const key = Object.keys(element).find((name) => name.startsWith('__reactFiber')) ?? '';
  for (let fiber: Fiber | null = Reflect.get(element, key); fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/**
 * The browser's font size stands in for Android's: 32 px is a scale of 2. All sizes grow alike,
 * which is the worst case, as Android 14 and later enlarge headings less.
 */
export function followBrowserFontSize() {
  const sheet = new CSSStyleSheet();
  document.adoptedStyleSheets.push(sheet);
  let fontScale = 1;

  function enlarge() {
    const texts = [...document.querySelectorAll<HTMLElement>(TEXTS)];
    for (const text of texts) delete text.dataset.type;
    const sizes = texts.map((text) => {
      const scale = Math.min(fontScale, largestScaleOf(text));
      const { fontSize, lineHeight } = getComputedStyle(text);
      // A line height of `normal` makes its declaration void, and follows the size by itself.
      return `font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important`;
    });
    texts.forEach((text, index) => (text.dataset.type = sizes[index]));
    sheet.replaceSync(
      [...new Set(sizes)].map((size) => `[data-type="${size}"] {${size}}`).join(''),
    );
  }

  const observer = new MutationObserver(enlarge);

  function follow() {
    const wanted = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX;
    Dimensions.get('window').fontScale = wanted;
    if (wanted === fontScale) return;
    fontScale = wanted;
    if (fontScale === 1) {
      observer.disconnect();
      return sheet.replaceSync('');
    }
    observer.observe(document.body, { subtree: true, childList: true });
    enlarge();
  }

  follow();
  // Added before the app's own listeners, which therefore see the scale.
  Dimensions.addEventListener('change', follow);
}
