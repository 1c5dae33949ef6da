// Checks the output of `npm run bundle`: Hermes compiles it, and it holds no development code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { RELEASE_BUNDLES, ROOT_DIRECTORY } from './releaseBundles.mjs';

const FORBIDDEN_DIRECTORIES = ['bench', 'dev', 'server', 'test'];
const TEST_LOGIN_SUFFIX = '@rifqa.test';
const HERMESC_BY_HOST = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc' };
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BY_HOST[process.platform],
);

function readSourcePaths(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative(ROOT_DIRECTORY, source));
}

function findViolations(sourcePaths, bundleText) {
  const violations = sourcePaths
    .filter(sourcePath => FORBIDDEN_DIRECTORIES.includes(sourcePath.split(path.sep)[0]))
    .map(sourcePath => `contains ${sourcePath}`);
  // Without this, a source map with another path format would pass the check above.
  if (!sourcePaths.includes('index.js')) violations.push('has no index.js in its source map');
  if (bundleText.includes(TEST_LOGIN_SUFFIX)) violations.push(`contains "${TEST_LOGIN_SUFFIX}"`);
  return violations;
}

for (const { platform, bundlePath, sourceMapPath, bytecodePath } of RELEASE_BUNDLES) {
  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });

  const sourcePaths = readSourcePaths(sourceMapPath);
  const violations = findViolations(sourcePaths, readFileSync(bundlePath, 'utf8'));
  for (const violation of violations) console.error(`The ${platform} bundle ${violation}`);
  if (violations.length > 0) process.exitCode = 1;

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${megabytes} MB of bytecode, ${violations.length} violations`,
  );
}
