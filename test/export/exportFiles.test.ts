import fc from 'fast-check';

import {createFileName} from '../../services/export/fileNames';
import {sharePhoto} from '../../services/export/sharePhoto';
import {
  createActiveCleanup,
  type TestRepository,
} from '../support/testRepository';
import {createTestLocalization, loadExporters} from './exportFixtures';

function createReportName(subject: string) {
  return createFileName({
    documentName: 'report',
    subject,
    date: '2026-04-18',
    extension: 'pdf',
  });
}

function listTemporaryFiles({services: {files}}: TestRepository) {
  return files.listFiles(files.temporaryDirectory);
}

describe('file names', () => {
  it.each([
    ['Spring cleanup', 'Strandline-report-Spring-cleanup-2026-04-18.pdf'],
    ['Tràigh, "north"', 'Strandline-report-Tràigh-north-2026-04-18.pdf'],
    ['Tra\u0300igh', 'Strandline-report-Tràigh-2026-04-18.pdf'],
    ['../a\\b: 50% #1?', 'Strandline-report-a-b-50-1-2026-04-18.pdf'],
    ['海岸 清掃', 'Strandline-report-海岸-清掃-2026-04-18.pdf'],
    ['🐚\u202e\n', 'Strandline-report-2026-04-18.pdf'],
  ])('turns %j into %s', (subject, expected) => {
    expect(createReportName(subject)).toBe(expected);
  });

  it('stays within 255 bytes', () => {
    expect(
      Buffer.byteLength(createReportName('海'.repeat(160))),
    ).toBeLessThanOrEqual(255);
  });

  it('never contains a reserved or control character', () => {
    fc.assert(
      fc.property(
        fc.string({
          unit: fc.oneof(
            fc.string({unit: 'binary', maxLength: 1}),
            fc.string(),
          ),
        }),
        subject => {
          expect(createReportName(subject)).not.toMatch(
            /[/\\:*?"<>|%#\s\p{Cc}\p{Cs}\p{Bidi_Control}]/u,
          );
        },
      ),
      {seed: 1},
    );
  });
});

describe('temporary files', () => {
  it('keeps only the document after a PDF export', async () => {
    const cleanup = await createActiveCleanup();
    await cleanup.addPhoto(cleanup.section.id);
    await (await loadExporters(cleanup)).exportPdf();
    expect(listTemporaryFiles(cleanup)).toEqual([
      expect.stringMatching(
        /\/Strandline-report-Spring-cleanup-2026-04-18\.pdf$/,
      ),
    ]);
  });

  it('keeps a shared file during the next export', async () => {
    const cleanup = await createActiveCleanup();
    const {exportCsv} = await loadExporters(cleanup);
    await exportCsv('bag');
    const [firstPath] = listTemporaryFiles(cleanup);
    await exportCsv('hazard');
    expect(listTemporaryFiles(cleanup)).toContain(firstPath);
  });

  it('keeps five files at most', async () => {
    const cleanup = await createActiveCleanup();
    const {exportCsv, exportPdf} = await loadExporters(cleanup);
    for (let index = 0; index < 6; index += 1) {
      await exportCsv('bag');
      await exportPdf();
    }
    expect(listTemporaryFiles(cleanup)).toHaveLength(5);
  });

  it.each([/^readBase64/, /^copyFile/])(
    'leaves no file when %s fails',
    async operation => {
      const cleanup = await createActiveCleanup();
      await cleanup.addPhoto(cleanup.section.id);
      const {exportPdf} = await loadExporters(cleanup);
      cleanup.services.files.failOperation(operation);
      await expect(exportPdf()).rejects.toThrow('ENOSPC');
      expect(listTemporaryFiles(cleanup)).toEqual([]);
    },
  );
});

it('shares a photo under a readable name', async () => {
  const {services, repository, section, addPhoto} = await createActiveCleanup();
  const {id, fileUri} = await addPhoto(section.id);
  await sharePhoto(
    services,
    createTestLocalization(),
    await repository.getPhoto(id),
  );
  expect(services.sharing.sharedFiles).toMatchObject([
    {
      fileName: 'Strandline-Before-North-cove-2026-04-18.jpg',
      mimeType: 'image/jpeg',
      text: fileUri,
    },
  ]);
});
