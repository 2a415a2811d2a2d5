// Metro cannot bundle the package's main entry, and its source has no types.
declare module 'exifreader/src/exif-reader.js' {
  import * as ExifReader from 'exifreader';
  export default ExifReader;
}
