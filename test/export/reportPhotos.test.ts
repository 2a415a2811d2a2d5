import type {PhotoKind} from '../../models/photo';
import {getPhotoPath} from '../../services/photoFiles';
import {
  createActiveCleanup,
  type TestRepository,
} from '../support/testRepository';
import {extractText, loadExporters} from './exportFixtures';

function countImages(html: string) {
  return html.split('data:image/jpeg;base64,').length - 1;
}

async function addPhotos(
  {addPhoto, services: {files}}: TestRepository,
  sectionId: string,
  {
    count,
    kind = 'before',
    byteCount = 10,
  }: {count: number; kind?: PhotoKind; byteCount?: number},
) {
  for (let index = 0; index < count; index += 1) {
    const {fileUri} = await addPhoto(sectionId, {kind});
    files.writeBytes(getPhotoPath(files, fileUri), new Uint8Array(byteCount));
  }
}

it('inlines a downscaled copy of a photo', async () => {
  const cleanup = await createActiveCleanup();
  const {fileUri} = await cleanup.addPhoto(cleanup.section.id);
  const html = await (await loadExporters(cleanup)).exportPdf();
  expect(html).toContain(`base64,${Buffer.from(fileUri).toString('base64')}`);
  expect(cleanup.services.imageResizer.calls).toMatchObject([
    {options: {maxSide: 800}},
  ]);
});

it('puts before and after photos in one row', async () => {
  const cleanup = await createActiveCleanup();
  await cleanup.addPhoto(cleanup.section.id, {kind: 'after'});
  await cleanup.addPhoto(cleanup.section.id, {kind: 'before'});
  const html = await (await loadExporters(cleanup)).exportPdf();
  const [, ...photoRows] = html.split('class="photo-group"');
  expect(photoRows).toEqual([
    expect.stringMatching(/alt="Before".*alt="After"/s),
  ]);
});

it('names the side of the comparison that has no photo', async () => {
  const cleanup = await createActiveCleanup();
  await cleanup.addPhoto(cleanup.section.id, {kind: 'before'});
  expect(await (await loadExporters(cleanup)).exportPdf()).toContain(
    'No after photo',
  );
});

it('shows a placeholder for a missing file', async () => {
  const cleanup = await createActiveCleanup();
  const {files} = cleanup.services;
  const {fileUri} = await cleanup.addPhoto(cleanup.section.id);
  await cleanup.addPhoto(cleanup.section.id, {kind: 'after'});
  await files.deletePath(getPhotoPath(files, fileUri));
  const html = await (await loadExporters(cleanup)).exportPdf();
  expect(html).toContain('Photo file missing');
  expect(countImages(html)).toBe(1);
});

it('includes 60 photos at most and counts the others', async () => {
  const cleanup = await createActiveCleanup();
  await addPhotos(cleanup, cleanup.section.id, {count: 63});
  const html = await (await loadExporters(cleanup)).exportPdf();
  expect(countImages(html)).toBe(60);
  expect(html).toContain('3 photos were left out');
});

it('stops at the byte limit', async () => {
  const cleanup = await createActiveCleanup();
  await addPhotos(cleanup, cleanup.section.id, {count: 20, byteCount: 300_000});
  const html = await (await loadExporters(cleanup)).exportPdf();
  expect(countImages(html)).toBe(13);
  expect(html).toContain('7 photos were left out');
});

it('gives every section its first pair before any section gets more', async () => {
  const cleanup = await createActiveCleanup();
  const pier = await cleanup.addSection(cleanup.event.id, {name: 'Pier'});
  await addPhotos(cleanup, cleanup.section.id, {count: 70});
  await addPhotos(cleanup, cleanup.section.id, {count: 1, kind: 'after'});
  await addPhotos(cleanup, pier.id, {count: 1});
  await addPhotos(cleanup, pier.id, {count: 1, kind: 'after'});
  const text = extractText(await (await loadExporters(cleanup)).exportPdf());
  expect(text).toMatch(/After · [^·]+ North cove/);
  expect(text).toMatch(/Before · [^·]+ Pier After · [^·]+ Pier/);
});

it('pairs the oldest before photo with the newest after photo', async () => {
  const cleanup = await createActiveCleanup();
  for (const [kind, day] of [
    ['before', 16],
    ['before', 15],
    ['after', 17],
    ['after', 18],
  ]) {
    const takenAt = `2026-04-${day}T08:15:00.000+02:00`;
    await cleanup.addPhoto(cleanup.section.id, {
      kind,
      takenAt,
      timeSource: 'taken',
    });
  }
  const text = extractText(await (await loadExporters(cleanup)).exportPdf());
  expect(text).toContain(
    'Before · 15 Apr 2026, 08:15 North cove After · 18 Apr 2026, 08:15',
  );
});

it('captions an import time as added', async () => {
  const cleanup = await createActiveCleanup();
  await cleanup.addPhoto(cleanup.section.id, {timeSource: 'added'});
  const text = extractText(await (await loadExporters(cleanup)).exportPdf());
  expect(text).toContain('Before · Added 18 Apr 2026, 09:00');
});

it('prints again with half the photos when the PDF reaches 10 MB', async () => {
  const cleanup = await createActiveCleanup();
  const {files, printer} = cleanup.services;
  await addPhotos(cleanup, cleanup.section.id, {count: 8});
  jest
    .spyOn(printer, 'printToPdf')
    .mockResolvedValueOnce(
      files.writeTemporaryFile('print.pdf', new Uint8Array(10_000_000)),
    );
  const html = await (await loadExporters(cleanup)).exportPdf();
  expect(countImages(html)).toBe(4);
  expect(html).toContain('4 photos were left out');
});

it('reports progress after each photo and after printing', async () => {
  const cleanup = await createActiveCleanup();
  await addPhotos(cleanup, cleanup.section.id, {count: 2});
  const fractions = new Set<number>();
  await (
    await loadExporters(cleanup)
  ).exportPdf(fraction => fractions.add(fraction));
  expect([...fractions]).toEqual([0.4, 0.8, 1]);
});
