/** A name, its job in Deckle, its SPDX licence, and who holds its copyright. */
export type Embedded = [name: string, job: string, licence: string, holder: string];

/** Compiled into packages that bring no notice for them. */
export const ENGINES: Embedded[] = [
  ['Skia', 'Draws scans and marks', 'BSD-3-Clause', 'Google Inc.'],
  ['Hermes', 'Runs the app', 'MIT', 'Meta Platforms, Inc. and affiliates'],
  ['SQLite', 'Keeps the library', 'blessing', ''],
  ['FreeType', 'Draws letters', 'FTL', 'The FreeType Project (www.freetype.org)'],
  ['HarfBuzz', 'Shapes text', 'MIT-Modern-Variant', 'The HarfBuzz authors'],
  ['ICU', 'Unicode’s rules', 'Unicode-3.0', 'Unicode, Inc.'],
  ['libjpeg-turbo', 'JPEG pictures', 'IJG', 'The Independent JPEG Group and libjpeg-turbo authors'],
  ['libpng', 'PNG pictures', 'libpng-2.0', 'The PNG Reference Library Authors'],
  ['libwebp', 'WebP pictures', 'BSD-3-Clause', 'Google Inc.'],
  ['libavif', 'AVIF pictures', 'BSD-2-Clause', 'Joe Drago and the libavif authors'],
  ['OpenJPEG', 'JPEG 2000 pictures', 'BSD-2-Clause', 'The OpenJPEG authors'],
  ['Little CMS', 'Colour profiles', 'MIT', 'Marti Maria Saguer'],
  ['zlib', 'Compression', 'Zlib', 'Jean-loup Gailly and Mark Adler'],
];

/** What Gradle fetches for the native packages, by project. */
export const ANDROID_LIBRARIES: Embedded[] = [
  ['Android Jetpack', 'Camera and system', 'Apache-2.0', 'The Android Open Source Project'],
  ['Android Image Cropper', 'Photo picker', 'Apache-2.0', 'The Android Image Cropper authors'],
  ['AndroidSVG', 'Pictures', 'Apache-2.0', 'Paul LeBeau, Cave Rock Software Ltd.'],
  ['Apache Commons', 'Files', 'Apache-2.0', 'The Apache Software Foundation'],
  ['APNG4Android', 'Pictures', 'Apache-2.0', 'The APNG4Android authors'],
  ['BlurView', 'Backdrops', 'Apache-2.0', 'The BlurView authors'],
  ['Boost', 'Part of React Native', 'BSL-1.0', 'The Boost authors'],
  ['Brotli', 'Compression', 'MIT', 'The Brotli Authors'],
  ['double-conversion', 'Part of React Native', 'BSD-3-Clause', 'The V8 project authors'],
  ['Firebase DataTransport and Encoders', 'Part of ML Kit', 'Apache-2.0', 'Google LLC'],
  ['fmt', 'Part of React Native', 'MIT', 'Victor Zverovich and {fmt} contributors'],
  [
    'Folly, Fresco, fbjni and SoLoader',
    'Part of React Native',
    'Apache-2.0',
    'Meta Platforms, Inc.',
  ],
  ['Glide', 'Pictures', 'BSD-2-Clause AND Apache-2.0', 'Google Inc.'],
  ['Glide Transformations', 'Pictures', 'Apache-2.0', 'Wasabeef'],
  ['Gson and Guava', 'Utilities', 'Apache-2.0', 'Google Inc.'],
  ['Kotlin', 'Standard library', 'Apache-2.0', 'JetBrains s.r.o. and contributors'],
  ['Material Components', 'System controls', 'Apache-2.0', 'The Android Open Source Project'],
  ['OkHttp and Okio', 'Part of React Native', 'Apache-2.0', 'Square, Inc.'],
  ['Zstandard', 'Part of Expo', 'BSD-3-Clause', 'Meta Platforms, Inc. and affiliates'],
];

const ML_KIT_TERMS = ['ML Kit Terms of Service', 'developers.google.com/ml-kit/terms'] as const;

/** Google's code that is not open source: its name, its job, its terms, and where those are published. */
export const CLOSED_LIBRARIES: [name: string, job: string, terms: string, address: string][] = [
  ['ML Kit Text Recognition', 'Reads text', ...ML_KIT_TERMS],
  ['ML Kit Barcode Scanning', 'Comes with the camera, unused', ...ML_KIT_TERMS],
  ['Google Code Scanner', 'Comes with the camera, unused', ...ML_KIT_TERMS],
  [
    'Google Play services libraries',
    'Part of ML Kit',
    'Android Software Development Kit License',
    'developer.android.com/studio/terms',
  ],
];
