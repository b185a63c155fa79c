/** Saves `content` as a browser download, which an end-to-end test can read. */
export function downloadContent(content: BlobPart, fileName: string, contentType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: contentType }));
  link.download = fileName;
  link.click();
}
