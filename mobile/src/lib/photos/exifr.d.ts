// The package types only its full build, which has the same functions.
declare module 'exifr/dist/lite.esm.js' {
  export { parse } from 'exifr';
}
