const path = require('node:path');

const { onImport } = require('./ruleKit');

const ROOT = path.dirname(require.resolve('../../package.json'));

const LEAVES = ['domain', 'utils'];
const UNDER_SERVICES = ['db', 'engine', ...LEAVES];
const UNDER_STORE = ['services', 'theme', ...UNDER_SERVICES];
const UNDER_ROUTES = ['components', 'hooks', 'store', ...UNDER_STORE];

/** What each layer may import beside itself. `shell` is the files directly in src/. */
const MAY_IMPORT = {
  entry: ['shell', 'device', ...LEAVES],
  shell: ['app', ...UNDER_ROUTES],
  app: UNDER_ROUTES,
  components: ['hooks', 'store', ...UNDER_STORE],
  hooks: ['store', ...UNDER_STORE],
  store: UNDER_STORE,
  services: UNDER_SERVICES,
  db: LEAVES,
  engine: LEAVES,
  device: ['pdf-host', 'theme', ...LEAVES],
  'pdf-host': LEAVES,
  plugins: ['pdf-host'],
  theme: LEAVES,
  utils: ['domain'],
  domain: [],
};

/** These also run under Node and on a bare Hermes. */
const PURE_LAYERS = ['services', 'db', 'engine', 'utils'];
const NEEDS_REACT = /^(@expo|@?react|expo|zustand|@shopify\/)/;
const SKIA = /^@shopify\/react-native-skia/;
/** Packages that reach files, the camera or other apps. Each stands behind a port. */
const BEHIND_A_PORT =
  /^(expo-(camera|clipboard|document-picker|file-system|image-manipulator|image-picker|sharing|sqlite)|react-native-webview|@react-native-(documents|ml-kit)\/)/;

function layerOf(file) {
  const [top, second, third] = path.relative(ROOT, file).split(path.sep);
  if (/^index(\.ts)?$/.test(top)) return 'entry';
  if (top !== 'src') return top;
  return third || second in MAY_IMPORT ? second : 'shell';
}

function checkFile(from, target) {
  const to = layerOf(target);
  const isData = to === 'assets' || to.endsWith('.json');
  if (to === from || isData || MAY_IMPORT[from]?.includes(to)) return undefined;
  if (to === 'device') return 'Only an entry imports device/. Take the port that it hands in.';
  return `Imports run one way: ${from} may not import ${to}. The order is in dev/lint/layers.js.`;
}

function checkPackage(from, name, isType) {
  if (from === 'domain' && !isType) return 'The domain imports only types from packages.';
  if (PURE_LAYERS.includes(from) && NEEDS_REACT.test(name) && !(isType && SKIA.test(name))) {
    return `${from} runs without React and React Native, and takes Skia by "import type" only.`;
  }
  if (BEHIND_A_PORT.test(name) && from !== 'device') return `Only device/ imports ${name}.`;
  return undefined;
}

module.exports = {
  meta: { type: 'problem', schema: [] },
  create(context) {
    const from = layerOf(context.filename);
    const check = (name, isType) => {
      if (name.startsWith('@/')) return checkFile(from, path.join(ROOT, 'src', name.slice(2)));
      if (name.startsWith('.')) return checkFile(from, path.join(context.filename, '..', name));
      return checkPackage(from, name, isType);
    };
    return onImport(({ name, isType, node }) => {
      const message = check(name, isType);
      if (message) context.report({ node, message });
    });
  },
};
