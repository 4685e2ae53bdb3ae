/** The production install uses `--legacy-peer-deps`, which follows no peer dependency. */
import lockfile from '../../package-lock.json' with { type: 'json' };

const { packages } = lockfile;

/** Returns the lockfile key that Node would resolve `name` to from the package at `importerPath`. */
function resolvePackage(importerPath, name) {
  const path = `${importerPath && `${importerPath}/`}node_modules/${name}`;
  if (packages[path]) return packages[path].link ? packages[path].resolved : path;
  if (importerPath === '') return undefined;
  return resolvePackage(importerPath.slice(0, Math.max(0, importerPath.lastIndexOf('/node_modules/'))), name);
}

function listInstalledPaths() {
  const paths = new Set(['server']);
  for (const path of paths) {
    const { dependencies, optionalDependencies } = packages[path];
    for (const name of Object.keys({ ...dependencies, ...optionalDependencies })) {
      const dependencyPath = resolvePackage(path, name);
      if (dependencyPath) paths.add(dependencyPath);
    }
  }
  return [...paths];
}

const installedPaths = listInstalledPaths();

test('the production install has no phone or development code', () => {
  expect(installedPaths.filter((path) => /^(app|book|dev)$|\/(expo|react-native)$/.test(path))).toEqual([]);
});

test('the production install has every required peer dependency', () => {
  const missingPeers = installedPaths.flatMap((path) => {
    const { peerDependencies = {}, peerDependenciesMeta = {} } = packages[path];
    return Object.keys(peerDependencies).filter(
      (name) => !peerDependenciesMeta[name]?.optional && !installedPaths.includes(resolvePackage(path, name)),
    );
  });
  expect(missingPeers).toEqual([]);
});
