import {buildDraft} from '../support/builders';
import {
  createActiveCleanup,
  createTestRepository,
} from '../support/testRepository';
import {expectViolation} from './expectViolation';

function writeSourceFiles({files}, ...fileUris) {
  return fileUris.map(fileUri => ({
    fileUri,
    sourcePath: files.writeTemporaryFile('source.jpg', Uint8Array.of(1)),
  }));
}

describe('a stored file without a photo row', () => {
  test('outlives other writes until it is released', async () => {
    const {repository, storePhoto, addEvent, listPhotoFiles} =
      await createTestRepository();
    const {fileUri} = await storePhoto();
    await addEvent();
    expect(listPhotoFiles()).toEqual([fileUri]);
    await repository.releasePhotoFiles([fileUri]);
    expect(listPhotoFiles()).toEqual([]);
  });

  test('is deleted at the next startup', async () => {
    const {services, storePhoto, listPhotoFiles} = await createTestRepository();
    await storePhoto();
    await createTestRepository(services);
    expect(listPhotoFiles()).toEqual([]);
  });

  test('outlives a release and a restart while a draft refers to it', async () => {
    const {repository, services, storePhoto, listPhotoFiles} =
      await createTestRepository();
    const fileUris = [(await storePhoto()).fileUri];
    await repository.saveDraft(buildDraft({fileUris}));
    await repository.releasePhotoFiles(fileUris);
    await createTestRepository(services);
    expect(listPhotoFiles()).toEqual(fileUris);
  });
});

test('a saved photo outlives a release and a restart', async () => {
  const {repository, services, section, addPhoto, listPhotoFiles} =
    await createActiveCleanup();
  const {fileUri} = await addPhoto(section.id);
  await repository.releasePhotoFiles([fileUri]);
  await createTestRepository(services);
  expect(listPhotoFiles()).toEqual([fileUri]);
});

test('a failed file deletion is retried after the next write', async () => {
  const {repository, services, section, addPhoto, addEvent, listPhotoFiles} =
    await createActiveCleanup();
  const photo = await addPhoto(section.id);
  services.files.failOperation(/deletePath/);
  await repository.deletePhoto(photo.id);
  expect(listPhotoFiles()).toEqual([photo.fileUri]);
  await addEvent();
  expect(listPhotoFiles()).toEqual([]);
});

describe('storePhotoFiles', () => {
  test('reports its progress', async () => {
    const {repository, services} = await createTestRepository();
    const onProgress = jest.fn();
    await repository.storePhotoFiles(
      writeSourceFiles(services, 'a.jpg', 'b.jpg'),
      onProgress,
    );
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test('leaves no copy when a later copy fails', async () => {
    const {repository, services, listPhotoFiles} = await createTestRepository();
    services.files.failOperation(/copyFile.*b\.jpg/);
    await expect(
      repository.storePhotoFiles(writeSourceFiles(services, 'a.jpg', 'b.jpg')),
    ).rejects.toThrow('ENOSPC');
    expect(listPhotoFiles()).toEqual([]);
  });

  test('does not overwrite the file of a saved photo', async () => {
    const {repository, services, section, addPhoto} =
      await createActiveCleanup();
    const {fileUri} = await addPhoto(section.id);
    await expectViolation(
      repository.storePhotoFiles(writeSourceFiles(services, fileUri)),
      'invalidInput',
    );
    const path = `${services.files.photoDirectory}/${fileUri}`;
    expect(await services.files.readText(path)).toBe(fileUri);
  });

  test('rejects a path outside the photo directory', async () => {
    const {repository, services} = await createTestRepository();
    await expectViolation(
      repository.storePhotoFiles(writeSourceFiles(services, '../a.jpg')),
      'invalidInput',
    );
  });
});
