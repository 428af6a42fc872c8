import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

import type { Files } from '@/domain/ports/files';
import type { Script, TextRecogniser } from '@/domain/ports/recogniser';
import { createTurns } from '@/utils/turns';

import { linesOf } from './mlKitLines';

const MODELS: Record<Script, TextRecognitionScript> = {
  latin: TextRecognitionScript.LATIN,
  chinese: TextRecognitionScript.CHINESE,
  devanagari: TextRecognitionScript.DEVANAGARI,
  japanese: TextRecognitionScript.JAPANESE,
  korean: TextRecognitionScript.KOREAN,
};

/** The models are in the app. The wrapper would download an `http` address, and is given only `file` ones. */
export function createMlKitRecogniser(files: Files): TextRecogniser {
  // Each call decodes its picture at once, so a second waits here, where it is only a path.
  const turns = createTurns();
  return {
    recognise: (picture, script) =>
      turns
        .take(() => TextRecognition.recognize(files.uriOf(picture), MODELS[script]))
        .then(linesOf),
  };
}
