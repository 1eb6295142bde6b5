/** Wraps `svg` in a document that fills a web view and can load nothing. */
export function buildMapDocument(svg: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Map</title>
<style>body{margin:0;overflow:hidden}svg{position:fixed;width:100%;height:100%}</style>
</head>
<body>${svg}</body>
</html>`;
}

/** Returns `svg` as the source of an image element. */
export function buildMapDataUri(svg: string): string {
  return `data:image/svg+xml;charset=utf-8,${encodeURIComponent(svg)}`;
}
