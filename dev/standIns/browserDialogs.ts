import type {PickedPhoto} from '../../services/types';
import type {BrowserFileSystem} from './browserFileSystem';
import {getFileName} from './memoryFileSystem';

/** Returns temporary copies, or none on cancel. */
async function chooseFiles(
  files: BrowserFileSystem,
  options: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>>,
) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    ...options,
  });
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async file => {
      const bytes = new Uint8Array(await file.arrayBuffer());
      return {
        name: file.name,
        path: files.writeTemporaryFile(file.name, bytes),
      };
    }),
  );
}

/** Returns the path of a temporary copy, or null on cancel. */
export async function chooseFile(
  files: BrowserFileSystem,
): Promise<string | null> {
  const [file] = await chooseFiles(files, {});
  return file?.path ?? null;
}

export async function choosePhotos(
  files: BrowserFileSystem,
  source: PickedPhoto['source'],
): Promise<PickedPhoto[]> {
  const isGallery = source === 'gallery';
  const copies = await chooseFiles(files, {
    accept: 'image/*',
    multiple: isGallery,
  });
  return copies.map(({path, name}) => ({
    path,
    source,
    name: isGallery ? name : null,
  }));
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
