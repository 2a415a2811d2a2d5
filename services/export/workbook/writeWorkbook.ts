import {fromByteArray} from 'base64-js';
import writeXlsxFile from 'write-excel-file/universal-single-thread';

import type {FileSystem} from '../../types';
import {createExportFile, type ExportFile} from '../exportFile';
import type {DocumentName} from '../fileNames';
import type {Sheet} from './sheets';

export async function writeWorkbook(
  files: FileSystem,
  name: DocumentName,
  sheets: Sheet[],
): Promise<ExportFile> {
  const contents = await writeXlsxFile(sheets).toArrayBuffer();
  return createExportFile(files, name, 'xlsx', path =>
    files.writeBase64(path, fromByteArray(new Uint8Array(contents))),
  );
}
