import { readdirSync } from 'node:fs';

import { build } from 'esbuild';
import { expect, test } from 'vitest';

import { main } from '../package.json';

const FIRST_USE = new RegExp(
  '^(src/engine/(pdf|office|convert|drawing|typeset|fonts|marks/(pdf|text)|ocr/layer)/' +
    '|src/(components|hooks)/office/(word|sheet|slides)/' +
    '|@cantoo|@embedpdf|@noble|@formulajs|@borgar|@expo-google-fonts/(?!inter/)' +
    '|(fontkit|docx|jszip|fflate|fast-xml-parser|numfmt|bidi-js|linebreak|utif2)(/|$))',
);

// A release loads the layouts and Home, and each other route when it is first shown. A development
// build loads every route at once, so all are held to the rule.
const ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((name) => name.endsWith('.tsx'))
  .map((name) => `app/${name}`);

/** Every file and package that these bring with them, without any `import()`. */
async function loadedWith(entryPoints: string[]) {
  const { metafile } = await build({
    entryPoints,
    bundle: true,
    packages: 'external',
    loader: { '.png': 'empty' },
    metafile: true,
    write: false,
    outdir: 'out',
    plugins: [
      {
        name: 'stop at import()',
        setup: ({ onResolve }) =>
          onResolve({ filter: /./ }, ({ kind }) =>
            kind === 'dynamic-import' ? { path: 'later', external: true } : undefined,
          ),
      },
    ],
  });
  const imports = Object.values(metafile.inputs).flatMap((input) => input.imports);
  return [...new Set(imports.map(({ path }) => path))].filter((path) => FIRST_USE.test(path));
}

test('the PDF, Office and font code loads on first use, and not at start-up', async () => {
  expect((await loadedWith([main, ...ROUTES])).sort()).toEqual(
    [
      // These two only hold the `import()` calls.
      'src/engine/convert/bindConvert.ts',
      'src/engine/office/bindOffice.ts',
      // Small leaves that the viewer's text dialog, OCR and a B&W scan share with that code.
      'src/engine/fonts/coverage.ts',
      'src/engine/office/xml/escape.ts',
      'src/engine/pdf/ccitt.ts',
      'src/engine/pdf/ccittCodes.ts',
    ].sort(),
  );
});

test('a plain import of that code would be seen', async () => {
  expect(await loadedWith(['src/engine/convert/writeDocx.ts'])).toEqual(
    expect.arrayContaining(['docx', 'jszip', 'src/engine/office/xml/syntax.ts']),
  );
});
