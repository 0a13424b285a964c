// The part of expo-file-system that the media adapters use. Only `write` gives a file content.

export const sizesByUri = new Map();
const modifiedTimesByUri = new Map();
const textsByUri = new Map();
let writeCount = 0;

export const Paths = { document: 'file:///app', cache: 'file:///cache' };

function joinUris(parts) {
  return parts.map((part) => part.uri ?? part).join('/');
}

function moveFile(uri, targetUri) {
  const sizeBytes = sizesByUri.get(uri);
  sizesByUri.delete(uri);
  sizesByUri.set(targetUri, sizeBytes);
}

export function writeFile(uri, sizeBytes) {
  sizesByUri.set(uri, sizeBytes);
  modifiedTimesByUri.set(uri, ++writeCount);
}

/** As iOS does on each update of the app. */
export function moveAppDirectory(targetUri) {
  for (const uri of [...sizesByUri.keys()]) moveFile(uri, uri.replace(Paths.document, targetUri));
  Paths.document = targetUri;
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUris(parts);
  }

  create() {}

  list() {
    return [...sizesByUri.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => new File(uri));
  }
}

export class File {
  constructor(...parts) {
    this.uri = joinUris(parts);
    this.name = this.uri.split('/').at(-1);
    this.extension = `.${this.name.split('.').at(-1)}`;
    this.lastModified = modifiedTimesByUri.get(this.uri) ?? null;
    this.size = sizesByUri.get(this.uri) ?? 0;
  }

  get exists() {
    return sizesByUri.has(this.uri);
  }

  write(text) {
    writeFile(this.uri, text.length);
    textsByUri.set(this.uri, text);
  }

  textSync() {
    return textsByUri.get(this.uri);
  }

  delete() {
    sizesByUri.delete(this.uri);
  }

  async move(target) {
    moveFile(this.uri, target.uri);
  }
}
