const { builtinModules } = require('node:module');

const layers = require('./layers');
const { ban } = require('./ruleKit');

const textLike = (pattern) => [
  `Literal[value=${pattern}]`,
  `TemplateElement[value.cooked=${pattern}]`,
];

// XML namespaces look like addresses, but nothing loads them. A selector cannot hold a slash.
const REMOTE_ADDRESS =
  /\b(https?|wss?|ftp):\x2f\x2f(?!(schemas\.(openxmlformats\.org|microsoft\.com)|www\.w3\.org|purl\.(oclc\.)?org|ns\.adobe\.com)\x2f)/i;

const noNetwork = ban(
  'Deckle never uses the network, and a request without the permission can crash it.',
  {
    globals: [
      'fetch',
      'XMLHttpRequest',
      'WebSocket',
      'WebTransport',
      'EventSource',
      'RTCPeerConnection',
      'open',
    ],
    members: [
      'sendBeacon',
      'openURL',
      'sendIntent',
      'Image.prefetch',
      'downloadAsync',
      'downloadFileAsync',
      'createDownloadResumable',
      'createDownloadTask',
      'DownloadResumable',
      'DownloadTask',
      'upload',
      'uploadAsync',
      'createUploadTask',
      'UploadTask',
    ],
    modules:
      /^(expo\/fetch|expo-(updates|web-browser)|react-native\/Libraries\/(Network|WebSocket))/,
    syntax: textLike(REMOTE_ADDRESS),
  },
);

const noBlockedPermission = ban('This call needs a permission that app.json blocks.', {
  members: [
    // VIBRATE. `performAndroidHapticsAsync` needs none.
    'impactAsync',
    'notificationAsync',
    'selectionAsync',
    'Vibration',
    // Storage. The system's photo picker needs none.
    'requestMediaLibraryPermissionsAsync',
    'useMediaLibraryPermissions',
  ],
});

const ITERATOR_HELPER = /^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/;
const SET_METHOD =
  /^(union|intersection|difference|symmetricDifference|is(SubsetOf|SupersetOf|DisjointFrom))$/;

const runsOnHermes = ban('This works in Node or Chromium, but not in the Hermes that we target.', {
  globals: [
    'Buffer',
    'Blob',
    'Intl',
    'Iterator',
    'crypto',
    'FinalizationRegistry',
    'WebAssembly',
    'Worker',
    'SharedArrayBuffer',
    'Atomics',
    'CompressionStream',
    'DecompressionStream',
    'DOMParser',
    'document',
    'localStorage',
  ],
  members: [
    'toSorted',
    'Object.groupBy',
    'Map.groupBy',
    'Array.fromAsync',
    'Uint8Array.fromBase64',
    'Uint8Array.fromHex',
  ],
  modules: new RegExp(`^(node:.*|${builtinModules.join('|')})$`),
  syntax: [
    'ImportExpression[source.type!="Literal"]',
    'CallExpression[callee.property.name=/^to(Base64|Hex)$/][arguments.length=0]',
    `CallExpression[callee.property.name=${SET_METHOD}][arguments.length=1]`,
    `MemberExpression[property.name=${ITERATOR_HELPER}] > CallExpression.object:matches(
      [callee.property.name=/^(keys|values|entries)$/][arguments.length=0],
      [callee.property.name="matchAll"])`.replace(/\n */g, ''),
  ],
});

const noPlatform = ban('The app never asks where it runs. An entry hands in what differs.', {
  globals: ['navigator', 'HermesInternal'],
  members: ['Platform', 'EXPO_OS'],
  syntax: ['UnaryExpression[operator="typeof"][argument.name=/^(window|self|process)$/]'],
});

const COLOUR_NAME = /^(white|black|gr[ae]y|silver|red|orange|yellow|green|blue|purple|pink)$/;

const themeColours = ban('Colours are written in src/theme only.', {
  syntax: [
    ...textLike(/^(#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|(rgb|hsl)a?\x28)/i),
    `:matches(Property[key.name=/colors?$/i], JSXAttribute[name.name=/colors?$/i]) Literal[value=${COLOUR_NAME}]`,
  ],
});

const KEEPS_OFF_DISK = 'JSXAttribute[name.name="cachePolicy"][value.value=/^(memory|none)$/]';

const noDiskCache = ban(
  'expo-image keeps a copy on the disk, which erasing would miss. Set cachePolicy="memory".',
  {
    syntax: [
      `ImportDeclaration[source.value="expo-image"] ~ * JSXOpeningElement[name.name=/^Image(Background)?$/]:not(:has(${KEEPS_OFF_DISK}))`,
    ],
  },
);

module.exports = {
  layers,
  'no-network': noNetwork,
  'no-blocked-permission': noBlockedPermission,
  'runs-on-hermes': runsOnHermes,
  'no-platform': noPlatform,
  'theme-colours': themeColours,
  'no-disk-cache': noDiskCache,
};
