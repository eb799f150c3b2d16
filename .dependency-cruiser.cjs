const tests = '\\.test\\.tsx?$|/testing/';
const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule('core-stands-alone', { path: '^core/' }, { path: '^(server|app)/' }),
    rule(
      'app-and-server-stay-apart',
      { path: '^(app|server)/' },
      { path: '^(app|server)/', pathNot: '^$1/' },
    ),
    rule(
      'features-meet-at-their-index',
      { path: '^(\\w+/src/features/[^/]+)/' },
      { path: '/src/features/', pathNot: '^$1/|/features/[^/]+/index\\.ts$' },
    ),
    rule(
      'features-are-entered-at-their-index',
      { pathNot: '/src/features/' },
      { path: '/src/features/', pathNot: '/features/[^/]+/index\\.ts$' },
    ),
    rule(
      'base-folders-know-no-features',
      { path: '/src/(infra|ports|adapters|ui|lib|platform)/' },
      { path: '/src/(features|pages|navigation)/' },
    ),
    rule(
      'only-commands-pick-adapters',
      { pathNot: '^server/src/(commands|adapters)/' },
      { path: '^server/src/adapters/' },
    ),
    rule(
      'screens-fetch-through-queries',
      { path: '^app/src/features/', pathNot: '/queries\\.ts$' },
      { path: '^app/src/lib/(api|queries)\\.ts$', dependencyTypesNot: ['type-only'] },
    ),
  ],
  options: {
    exclude: { path: `${tests}|node_modules|\\.generated\\.` },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], extensions: ['.ts', '.tsx', '.js'] },
  },
};
