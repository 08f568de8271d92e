// Checks the working directory against the layers of documentation/architecture.md, on resolved paths.
// Imports of types count too.
import { cruise } from 'dependency-cruiser';
import { join } from 'node:path';

// Each may import those after it, and none before it.
const BACKEND = ['[^/]+$', 'areas/', 'sync/', 'platform/'];
const FRONTEND = ['app/', 'features/', 'sync/', 'session/', 'api/', 'ui/', 'device/'];
const LIBRARY = 'node_modules/';

const forbid = (name, path, to, scope = 'module') => ({ name, severity: 'error', scope, from: { path }, to });

const layers = (name, root, paths) =>
  paths
    .map((path) => `^${root}/${path}`)
    .map((path, index, all) => forbid(name, path, { path: all.slice(0, index) }))
    .slice(1);

const forbidden = [
  ...layers('backend-layers', 'backend/src', BACKEND),
  ...layers('frontend-layers', 'frontend', FRONTEND),
  forbid('core-stands-alone', '^core/src/', { pathNot: ['^core/src/', LIBRARY] }),
  forbid('core-stands-alone', '^core/src/', { path: `${LIBRARY}(@types/)?(react|expo)` }),
  forbid('backend-keeps-to-itself', '^backend/src/', {
    pathNot: ['^(backend|core)/src/', LIBRARY],
    dependencyTypesNot: ['core'],
  }),
  forbid('frontend-keeps-to-itself', '^frontend/', {
    pathNot: ['^frontend/(?!tests/)', '^core/src/', LIBRARY],
  }),
  forbid('no-circle-of-files', '.', { circular: true }),
  forbid('no-circle-of-features', '^frontend/features/[^/]+$', { circular: true }, 'folder'),
];

const { output, exitCode } = await cruise(
  ['core/src', 'backend/src', ...FRONTEND.map((layer) => `frontend/${layer}`)],
  {
    outputType: 'err',
    validate: true,
    ruleSet: { forbidden },
    doNotFollow: { path: LIBRARY },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    metrics: true,
  },
  {
    alias: { '@': join(process.cwd(), 'frontend') },
    exportsFields: ['exports'],
    conditionNames: ['import', 'require', 'default', 'types'],
    mainFields: ['module', 'main', 'types'],
  },
);
console.log(output.trim());
process.exitCode = exitCode ? 1 : 0;
