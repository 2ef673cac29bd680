import { mkdirSync, rmSync } from 'node:fs';

import { checkAutolinking, checkCodegen, listAutolinkedLibraries } from './autolinking';
import { checkReleaseBundle } from './bundle';
import { checkNativeDependencies } from './nativeDependencies';
import { checkAndroidPermissions, checkIosPermissions } from './permissions';
import { OUTPUT_DIRECTORY, PLATFORMS } from './project';
import { checkRule, PROJECT_RULES } from './projectRules';

function runCheck(name: string, findViolations: () => string[]): void {
  let violations: string[];
  try {
    violations = findViolations();
  } catch (error) {
    violations = [String(error)];
  }
  console.log([`${violations.length > 0 ? 'FAIL' : 'PASS'} ${name}`, ...violations].join('\n  '));
  if (violations.length > 0) process.exitCode = 1;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const libraries = listAutolinkedLibraries();

for (const [name, rules] of Object.entries(PROJECT_RULES)) {
  runCheck(name, () => rules.flatMap(checkRule));
}
runCheck('native dependencies', () => checkNativeDependencies(libraries));
runCheck('ios permissions', checkIosPermissions);
runCheck('android permissions', () => checkAndroidPermissions(libraries));
for (const platform of PLATFORMS) {
  runCheck(`${platform} autolinking`, () => checkAutolinking(platform, libraries));
  runCheck(`${platform} codegen`, () => checkCodegen(platform, libraries));
  runCheck(`${platform} release bundle`, () => checkReleaseBundle(platform));
}
