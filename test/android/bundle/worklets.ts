import { parseSync, traverse, types, type NodePath } from '@babel/core';

import { startOnHollowPhone } from './hollowPhone';
import type { Bundle } from './releaseBundle';

// Babel turns a worklet into `(function name_file1Factory({ captured }) { ... })({ captured })`.
const isFactoryCall = (node?: types.Node | null): node is types.CallExpression =>
  types.isCallExpression(node) &&
  types.isFunctionExpression(node.callee) &&
  /\dFactory$/.test(node.callee.id?.name ?? '');

/** The captured functions that a module's worklets call, and do not just hand to `scheduleOnRN`. */
function calledByWorklets(code: string) {
  const called: { name: string; value: types.Node; at: NodePath }[] = [];
  traverse(parseSync(code, { babelrc: false, configFile: false })!, {
    CallExpression(at) {
      if (!isFactoryCall(at.node)) return;
      const { properties } = at.node.arguments[0] as types.ObjectExpression;
      for (const { key, value } of properties as types.ObjectProperty[]) {
        const { name } = key as types.Identifier;
        const uses = at.get('callee').scope.getBinding(name)?.referencePaths;
        if (uses?.some((use) => use.key === 'callee')) called.push({ name, value, at });
      }
    },
  });
  return called;
}

const definitionOf = (name: types.Node, at: NodePath) =>
  types.isIdentifier(name) ? at.scope.getBinding(name.name)?.path : undefined;

/**
 * A browser has one thread, so a worklet may call anything there. On a phone, calling a function
 * that is not itself a worklet crashes the app.
 */
export function callsAcrossThreads(bundle: Bundle): string[] {
  const { load } = startOnHollowPhone(bundle);
  const ours = bundle.modules.filter(
    ({ source, code }) => !source.includes('/node_modules/') && code.includes('__workletHash'),
  );

  function loadImport(code: string, { object, property }: types.MemberExpression, at: NodePath) {
    const dependencies: number[] = JSON.parse(/\},\d+,(\[[\w,]*\])\);$/m.exec(code)![1]);
    const [, index] = /_dependencyMap\[(\d+)\]/.exec(String(definitionOf(object, at)))!;
    const { source } = bundle.modules[dependencies[Number(index)]];
    return load<Record<string, object>>(source)[(property as types.Identifier).name];
  }

  function isWorklet(code: string, name: string, value: types.Node, at: NodePath): boolean {
    if (types.isMemberExpression(value)) return '__workletHash' in loadImport(code, value, at);
    const definition = definitionOf(value, at)?.node;
    if (types.isFunctionDeclaration(definition)) return false;
    if (types.isVariableDeclarator(definition) && types.isFunction(definition.init)) return false;
    // It may have been handed in from anywhere, so it is known by its name.
    const madeAsWorklet = new RegExp(`\\b${name}( =|:) .*function \\w+Factory\\(`);
    return ours.some((module) => madeAsWorklet.test(module.code));
  }

  return ours.flatMap(({ source, code }) =>
    calledByWorklets(code)
      .filter(({ name, value, at }) => !isWorklet(code, name, value, at))
      .map(
        ({ name }) => `${source}: a worklet calls ${name}. Mark it 'worklet', or use scheduleOnRN.`,
      ),
  );
}
