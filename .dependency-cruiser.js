const mobile = '^apps/mobile/src';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'records-stand-alone',
      { path: '^packages/records' },
      { path: '^(apps|packages/(?!records))' },
    ),
    forbid(
      'engine-is-pure',
      { path: '^packages/engine' },
      { path: '^(apps|packages/sheets)|node_modules/(?!@hebcal/)' },
    ),
    forbid('no-node-in-packages', { path: '^packages' }, { dependencyTypes: ['core'] }),
    forbid(
      'hebcal-behind-calendar',
      { pathNot: '^packages/engine/src/calendar' },
      { path: '@hebcal/' },
    ),
    forbid('packages-know-no-app', { path: '^packages' }, { path: '^apps' }),
    forbid(
      'server-knows-only-records',
      { path: '^apps/server' },
      { path: '^(apps/(?!server)|packages/(?!records))' },
    ),
    forbid('app-knows-no-server', { path: '^apps/mobile' }, { path: '^apps/(server|cli)' }),
    forbid(
      'features-stand-alone',
      { path: `${mobile}/features/([^/]+)/` },
      { path: `${mobile}/features/`, pathNot: `${mobile}/features/$1/` },
    ),
    forbid(
      'only-shell-composes',
      { path: mobile, pathNot: `${mobile}/(shell|features)/` },
      { path: `${mobile}/features/` },
    ),
    forbid(
      'nothing-imports-shell',
      { path: mobile, pathNot: `${mobile}/shell/` },
      { path: `${mobile}/shell/` },
    ),
    forbid(
      'ui-holds-no-data',
      { path: `${mobile}/ui/` },
      { path: `${mobile}/(store|backup|pay)/` },
    ),
    forbid(
      'store-holds-no-ui',
      { path: `${mobile}/store/` },
      { path: `${mobile}/(ui|backup|pay)/` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|/testing/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default', 'types'],
    },
  },
};
