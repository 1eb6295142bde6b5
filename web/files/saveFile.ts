/** Hands a file to the browser's downloads. */
export function saveFile(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}
