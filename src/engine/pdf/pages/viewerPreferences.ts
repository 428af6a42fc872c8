import { byteString, dictAt, fresh, key, nameAt, setAt, valueAt } from '../objects';
import { keyOf } from './nameTree';
import type { CatalogPart } from './selection';

const agreed = (values: (string | undefined)[]) =>
  new Set(values).size === 1 ? values[0] : undefined;

/** Language, page layout and reading direction, where all sources agree. */
export function gatherViewerPreferences(): CatalogPart {
  const [languages, layouts, directions]: (string | undefined)[][] = [[], [], []];
  return {
    add({ source: { catalog } }) {
      languages.push(keyOf(valueAt(catalog, 'Lang')));
      layouts.push(nameAt(catalog, 'PageLayout'));
      directions.push(nameAt(dictAt(catalog, 'ViewerPreferences'), 'Direction'));
    },
    finish(catalog) {
      const [language, layout, Direction] = [languages, layouts, directions].map(agreed);
      if (language) setAt(catalog, 'Lang', byteString(language));
      if (layout) setAt(catalog, 'PageLayout', key(layout));
      if (Direction) setAt(catalog, 'ViewerPreferences', fresh.obj({ Direction }));
    },
  };
}
