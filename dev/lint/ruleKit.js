const GLOBAL_OBJECTS = new Set(['globalThis', 'global', 'window', 'self']);

/** Visits every way of naming a module: `import`, `export from`, `import()` and `require()`. */
function onImport(visit) {
  const see = (source, isType = false) => {
    const name = source?.value ?? source?.quasis?.[0].value.cooked;
    if (typeof name === 'string') visit({ name, isType, node: source });
  };
  return {
    ImportDeclaration: (node) => see(node.source, node.importKind === 'type'),
    'ExportNamedDeclaration, ExportAllDeclaration': (node) =>
      see(node.source, node.exportKind === 'type'),
    ImportExpression: (node) => see(node.source),
    'CallExpression[callee.name="require"]': (node) => see(node.arguments[0]),
    'CallExpression[callee.object.name="require"]': (node) => see(node.arguments[0]),
  };
}

const withoutCasts = (node) => (node?.type.startsWith('TS') ? withoutCasts(node.expression) : node);

/**
 * A rule that refuses some globals, members, modules and syntax with one message. ESLint's own
 * `no-restricted-*` rules take one list for each file, so bans that overlap would replace each other.
 */
function ban(message, { globals = [], members = [], modules, syntax = [] }) {
  return {
    meta: { type: 'problem', schema: [{ type: 'array', items: { type: 'string' } }] },
    create(context) {
      const [allowed = []] = context.options;
      const report = (node) => context.report({ node, message });
      const isBannedGlobal = (name) => globals.includes(name) && !allowed.includes(name);

      function checkMember(object, key, isComputed) {
        const name = isComputed ? key.value : (key.name ?? key.value);
        const owner = withoutCasts(object)?.name;
        const isListed = members.includes(name) || members.includes(`${owner}.${name}`);
        if (isListed || (GLOBAL_OBJECTS.has(owner) && isBannedGlobal(name))) report(key);
      }

      return {
        ...onImport(({ name, node }) => modules?.test(name) && report(node)),
        ...Object.fromEntries(syntax.map((selector) => [selector, report])),
        MemberExpression: (node) => checkMember(node.object, node.property, node.computed),
        ImportSpecifier: (node) => checkMember(null, node.imported, false),
        'ObjectPattern > Property': (node) =>
          checkMember(node.parent.parent.init, node.key, node.computed),
        Program() {
          const { scopes } = context.sourceCode.scopeManager;
          for (const use of scopes.flatMap((scope) => scope.references)) {
            const isOwn = use.resolved?.defs.some((def) => !(def.parent ?? def.node).declare);
            const isValue = use.isValueReference !== false;
            if (isValue && !isOwn && isBannedGlobal(use.identifier.name)) report(use.identifier);
          }
        },
      };
    },
  };
}

module.exports = { ban, onImport };
