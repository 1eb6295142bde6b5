/** Returns the content of an object URL or of a bundled asset. */
export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}
