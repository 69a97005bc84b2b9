const MAX_BUNDLE_BYTES = 3_500_000;
const DEVELOPMENT_PATH_PATTERN = /^(dev|test|scripts)\//;
const WEB_PACKAGES = ['react-dom', 'react-native-web'];

/** Returns one message per reason why `bundle` must not be released. */
export function findBundleViolations(bundle, licensedPackageNames) {
  const violations = new Set();
  if (bundle.sizeBytes > MAX_BUNDLE_BYTES) {
    violations.add(
      `The size of ${bundle.sizeBytes} bytes exceeds ${MAX_BUNDLE_BYTES}.`,
    );
  }
  for (const { sourcePath, packageName } of bundle.modules) {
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
