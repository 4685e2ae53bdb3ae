const TEST_FILE = '\\.test\\.tsx?$';

function forbidImports(name, from, to) {
  return { name, severity: 'error', from: { pathNot: TEST_FILE, ...from }, to };
}

module.exports = {
  forbidden: [
    forbidImports('core-imports-no-workspace', { path: '^core/' }, { path: '^(book|app|server)/' }),
    forbidImports('book-imports-only-core', { path: '^book/' }, { path: '^(app|server)/' }),
    forbidImports('app-imports-no-server', { path: '^app/' }, { path: '^server/' }),
    forbidImports('server-imports-only-core', { path: '^server/' }, { path: '^(app|book)/' }),
    forbidImports(
      'shipped-code-imports-no-tooling',
      { path: '^(core|book|app|server)/' },
      { path: '^(dev|test|bench)/' },
    ),
    forbidImports(
      'data-layers-import-no-ui',
      { path: '^(core|book)/' },
      { path: 'node_modules/(react|expo|@expo|@react-)' },
    ),
    forbidImports(
      'phone-code-imports-no-node-module',
      { path: '^(core|book|app)/src/' },
      { dependencyTypes: ['core'] },
    ),
    forbidImports('only-the-entry-imports-adapters', { path: '^app/src/(?!device/)' }, { path: '^app/src/device/' }),
    forbidImports('no-runtime-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(app|dev)/(dist|\\.expo|android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
