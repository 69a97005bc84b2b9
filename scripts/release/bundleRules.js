const DEVELOPMENT_PATH_PATTERN = /^(dev|test|scripts)\//;
const WEB_PACKAGES = ['react-dom', 'react-native-web'];

/** Returns each reason why a bundle of `modules` must not be released. */
export function findBundleViolations(modules, licensedPackageNames) {
  const violations = new Set();
  for (const { sourcePath, packageName } of modules) {
    if (DEVELOPMENT_PATH_PATTERN.test(sourcePath)) {
      violations.add(`${sourcePath} is development code.`);
    } else if (WEB_PACKAGES.includes(packageName)) {
      violations.add(`${packageName} is a web package.`);
    } else if (packageName && !licensedPackageNames.includes(packageName)) {
      violations.add(
        `${packageName} has no licence entry; run "npm run build:licences".`,
      );
    }
  }
  return [...violations];
}
