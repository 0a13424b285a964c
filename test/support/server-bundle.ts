/** Global setup: builds the bundle that `startServerProcess` runs. */
export default async function buildServerBundle() {
  await import('../../scripts/build-server');
}
