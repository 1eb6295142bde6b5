import path from 'node:path';

const UNSHIPPED_PATTERN = /^(bench|dev|test)\/|^(app|data)\/.*\.test\.tsx?$/;

/** Returns the source map entries that are development or test code, relative to `rootDirectory`. */
export function findUnshippedSources(
  sources: string[],
  rootDirectory: string,
): string[] {
  return sources
    .map(source =>
      path
        .relative(rootDirectory, path.resolve(rootDirectory, source))
        .replaceAll(path.sep, '/'),
    )
    .filter(relativePath => UNSHIPPED_PATTERN.test(relativePath));
}
