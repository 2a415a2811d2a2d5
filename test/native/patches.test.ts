import {readFileSync} from 'node:fs';

// Native code cannot run here. These tests fail if an upgrade drops a patch
// while the library's source still has the fault.

const RESIZER = '@bam.tech/react-native-image-resizer';

function readLibrarySource(path) {
  return readFileSync(`node_modules/${path}`, 'utf8');
}

it('transfers the camera JPEG to ARC on iOS', () => {
  expect(
    readLibrarySource('react-native-image-picker/ios/ImagePickerManager.mm'),
  ).toMatch(/return \(__bridge_transfer NSData \*\)imageData/);
});

it('fills the resized image with white before drawing on iOS', () => {
  expect(readLibrarySource(`${RESIZER}/ios/ImageResizer.mm`)).toMatch(
    /whiteColor\] setFill\];\s+UIRectFill\(.+\s+\[image drawInRect/,
  );
});

it('fills the resized image with white before encoding on Android', () => {
  expect(
    readLibrarySource(
      `${RESIZER}/android/src/main/java/com/reactnativeimageresizer/ImageResizer.java`,
    ),
  ).toMatch(/eraseColor\(Color\.WHITE\)[^]+bitmap\.compress\(/);
});

it('references the PDF render task until it ends on Android', () => {
  expect(
    readLibrarySource(
      'expo-print/android/src/main/java/expo/modules/print/PrintModule.kt',
    ),
  ).toMatch(
    /renderTasks\.add\(renderTask\)[^]+finally \{\s+renderTasks\.remove/,
  );
});

it('draws the title and page number on each PDF page on iOS', () => {
  expect(
    readLibrarySource('expo-print/ios/ExpoWKViewPrintPDFRenderer.swift'),
  ).toMatch(/renderer\.drawPage\(.+\s+self\.drawFooter\(title: webView\.title/);
});
