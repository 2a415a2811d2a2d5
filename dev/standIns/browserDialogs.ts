import type {BrowserFileSystem} from './browserFileSystem';
import {getFileName} from './memoryFileSystem';

/** Returns the path of a temporary copy, or null on cancel. */
export async function chooseFile(
  files: BrowserFileSystem,
  accept: string,
): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  return files.writeTemporaryFile(file.name, bytes);
}

/** The printer stand-in writes HTML, so a PDF downloads as `<name>.pdf.html`. */
export function downloadFile(
  files: BrowserFileSystem,
  path: string,
  mimeType: string,
): void {
  const isPrintable = mimeType === 'application/pdf';
  const link = document.createElement('a');
  link.download = getFileName(path) + (isPrintable ? '.html' : '');
  link.href = URL.createObjectURL(
    files.readBlob(path, isPrintable ? 'text/html' : mimeType),
  );
  link.click();
}

/** Resolves as soon as the dialog is open. */
export async function showTextDialog(
  title: string,
  text: string,
): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = title;
  dialog.append(
    Object.assign(document.createElement('strong'), {textContent: title}),
    Object.assign(document.createElement('pre'), {textContent: text}),
    Object.assign(document.createElement('button'), {
      textContent: 'Dismiss',
      onclick: () => dialog.close(),
    }),
  );
  dialog.onclose = () => dialog.remove();
  document.body.append(dialog);
  dialog.showModal();
}
