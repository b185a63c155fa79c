import { readFileSync } from 'node:fs';

interface LockEntry {
  license?: string;
  dependencies?: Record<string, string>;
}

export interface ShippedPackage {
  name: string;
  license: string;
  /** Relative to the repository's root. */
  directory: string;
}

/** Dependencies of shipped packages that run only on the build machine or in Node. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@(bacons|jridgewell|types)\//,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-.*|metro|metro-config|require-utils)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-.*|expo-modules-(autolinking|cli)|metro-source-map)$/,
  /^(chalk|commander|form-data|https-proxy-agent|semver|tinyglobby|ws|yargs)$/,
];

/** The packages whose code can be in the app, from `package-lock.json`, in name order. */
export function listShippedPackages(): ShippedPackage[] {
  const lockEntries: Record<string, LockEntry | undefined> = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  ).packages;
  const packagesByName = new Map<string, ShippedPackage>();

  function addDependencies(parentDirectory: string): void {
    for (const name of Object.keys(lockEntries[parentDirectory]?.dependencies ?? {})) {
      if (packagesByName.has(name) || BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) {
        continue;
      }
      const nestedDirectory = `${parentDirectory}/node_modules/${name}`;
      const directory = lockEntries[nestedDirectory] ? nestedDirectory : `node_modules/${name}`;
      const license = lockEntries[directory]?.license ?? '';
      packagesByName.set(name, { name, license, directory });
      addDependencies(directory);
    }
  }

  addDependencies('');
  return [...packagesByName.values()].sort((left, right) => (left.name < right.name ? -1 : 1));
}
