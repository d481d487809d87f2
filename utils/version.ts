function parseVersion(version: string): number[] {
  return version.split('.').map((part) => parseInt(part, 10));
}

/** Compares two `major.minor.patch` versions numerically. */
export function isOlderVersion(version: string, otherVersion: string): boolean {
  const otherParts = parseVersion(otherVersion);
  const differences = parseVersion(version).map((part, index) => part - (otherParts[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
