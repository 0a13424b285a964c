/** Holds the page's requests to `url`. The returned function releases them, and any later ones. */
export async function holdRequests(page, url) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(url, (route) => release.then(() => route.continue()));
  return releaseRequests;
}
