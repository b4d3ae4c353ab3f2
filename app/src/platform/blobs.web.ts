const blobs = new Map<string, Blob>();

/** In a browser, a local file's URI is an object URL. */
export function uriOfBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return uri;
}

export function blobOf(uri: string): Blob {
  const blob = blobs.get(uri);
  if (!blob) {
    throw new Error(`No file at ${uri}`);
  }
  return blob;
}

export function forgetBlob(uri: string): void {
  URL.revokeObjectURL(uri);
  blobs.delete(uri);
}
