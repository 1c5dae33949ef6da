export async function fetchBlob(url) {
  const response = await fetch(url);
  if (response.status !== 200) {
    throw new Error(`GET ${url} returned status ${response.status}, expected 200`);
  }
  return response.blob();
}
