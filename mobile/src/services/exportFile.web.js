export function exportFile({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
