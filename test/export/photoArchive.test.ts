import {strFromU8, unzipSync} from 'fflate';

import {exportPhotoArchive} from '../../services/export/photoArchive';
import {getPhotoPath} from '../../services/photoFiles';
import {createActiveCleanup} from '../support/testRepository';
import {createTestLocalization} from './exportFixtures';

async function exportArchive(
  {services, repository, event},
  onProgress = (_fraction: number) => {},
) {
  const report = await repository.getEventReport(event.id);
  const file = await exportPhotoArchive(
    services,
    createTestLocalization(),
    report,
    onProgress,
  );
  return {...file, entries: unzipSync(services.files.readBytes(file.path))};
}

function listTemporaryFiles({services: {files}}) {
  return files.listFiles(files.temporaryDirectory);
}

it('names a photo by its section, kind and time', async () => {
  const cleanup = await createActiveCleanup();
  const {fileUri} = await cleanup.addPhoto(cleanup.section.id, {
    timeSource: 'taken',
  });
  const {entries} = await exportArchive(cleanup);
  expect(strFromU8(entries['North-cove-Before-2026-04-18-0900.jpg'])).toBe(
    fileUri,
  );
});

it('marks an import time as such', async () => {
  const cleanup = await createActiveCleanup();
  await cleanup.addPhoto(cleanup.section.id, {timeSource: 'added'});
  expect(Object.keys((await exportArchive(cleanup)).entries)).toEqual([
    'North-cove-Before-added-2026-04-18-0900.jpg',
  ]);
});

it('numbers names that differ only in case or punctuation', async () => {
  const cleanup = await createActiveCleanup();
  const other = await cleanup.addSection(cleanup.event.id, {
    name: 'north/cove',
  });
  await cleanup.addPhoto(cleanup.section.id, {timeSource: 'taken'});
  await cleanup.addPhoto(other.id, {timeSource: 'taken'});
  expect(Object.keys((await exportArchive(cleanup)).entries).sort()).toEqual([
    'North-cove-Before-2026-04-18-0900.jpg',
    'north-cove-Before-2026-04-18-0900_2.jpg',
  ]);
});

it('counts the photos whose file is missing', async () => {
  const cleanup = await createActiveCleanup();
  const {files} = cleanup.services;
  await cleanup.addPhoto(cleanup.section.id);
  const {fileUri} = await cleanup.addPhoto(cleanup.section.id);
  await files.deletePath(getPhotoPath(files, fileUri));
  expect((await exportArchive(cleanup)).missingPhotoCount).toBe(1);
});

it('reports increasing progress up to 1', async () => {
  const cleanup = await createActiveCleanup();
  await cleanup.addPhoto(cleanup.section.id);
  await cleanup.addPhoto(cleanup.section.id);
  const fractions = [];
  await exportArchive(cleanup, fraction => fractions.push(fraction));
  expect(fractions.slice(0, 2)).toEqual([0.25, 0.5]);
  expect(fractions.at(-1)).toBe(1);
});

it('keeps only the archive', async () => {
  const cleanup = await createActiveCleanup();
  await cleanup.addPhoto(cleanup.section.id);
  const {path} = await exportArchive(cleanup);
  expect(listTemporaryFiles(cleanup)).toEqual([path]);
});

it('leaves no copy after a cancel', async () => {
  const cleanup = await createActiveCleanup();
  await cleanup.addPhoto(cleanup.section.id);
  const result = exportArchive(cleanup, () => {
    throw new Error('Cancelled');
  });
  await expect(result).rejects.toThrow('Cancelled');
  expect(listTemporaryFiles(cleanup)).toEqual([]);
});
