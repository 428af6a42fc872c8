import { readSync } from 'node:fs';
import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import type { Files } from '@/domain/ports/files';
import type { Face } from '@/domain/ports/fonts';
import {
  closedPdfError,
  missingFileError,
  RENDER_PREFIX,
  type PdfReader,
} from '@/domain/ports/pdfReader';
import { encodePixels } from '@/engine/graphics/encode';

import { finishImage, finishPictures } from '../../../pdf-host/content/images';
import { openDocument, type HostDocument } from '../../../pdf-host/document';
import { JPEG_QUALITY, type PagePixels } from '../../../pdf-host/draw';
import { startPdfium, type Pdfium } from '../../../pdf-host/pdfium';
import { confirmPages } from '../../../pdf-host/stretches';
import { readFace } from './fonts';
import { loadNodeGraphics } from './graphics';

const faces = new Map<Face, Uint8Array>();
let loading: Promise<Pdfium> | undefined;

function bytesOf(face: Face) {
  if (!faces.has(face)) faces.set(face, readFace(face));
  return faces.get(face);
}

export async function startNodePdfium() {
  const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  return startPdfium(new Uint8Array(await fs.readFile(wasmPath)).buffer, bytesOf);
}

export const loadNodePdfium = () => (loading ??= startNodePdfium());

async function toDataUri({ rgba, ...size }: PagePixels) {
  const pixels = { ...size, rgba: new Uint8Array(rgba.buffer) };
  const jpeg = encodePixels(await loadNodeGraphics(), pixels, 'jpeg', JPEG_QUALITY * 100);
  return RENDER_PREFIX + Buffer.from(jpeg).toString('base64');
}

/** The host's code, called directly. */
export function createNodePdfReader(files: Files): PdfReader {
  return {
    async open(path) {
      const sizeBytes = await files.sizeOf(path);
      if (sizeBytes === null) throw missingFileError();
      const pdfium = await loadNodePdfium();
      const file = await fs.open(fileURLToPath(files.uriOf(path)));
      let document: HostDocument | undefined;

      function readInto(target: Uint8Array, offset: number) {
        const bytesRead = readSync(file.fd, target, 0, target.length, offset);
        if (bytesRead < target.length) throw new RangeError('Read past the end of the file');
      }

      try {
        document = openDocument(pdfium, { sizeBytes, readInto });
      } catch (error) {
        await file.close();
        throw error;
      }

      function whileOpen() {
        if (!document) throw closedPdfError();
        return document;
      }

      const { pages, isSigned } = document;
      return {
        pages,
        isSigned,
        measurePages: async () => confirmPages(pages, whileOpen().measurePages()),
        renderPage: async (request) => toDataUri(whileOpen().draw(request)),
        readText: async (pageIndex) => whileOpen().readText(pageIndex),
        readPlainTexts: async (firstPageIndex) => whileOpen().readPlainTexts(firstPageIndex),
        findLink: async (query) => whileOpen().findLink(query),
        readPictureBoxes: async (pageIndex) => whileOpen().readPictureBoxes(pageIndex),
        readContent: async (pageIndex) => whileOpen().readContent(pageIndex),
        async drawPart(pageIndex, part) {
          const image = whileOpen().drawPart(pageIndex, part);
          return image === null ? null : finishImage(image, toDataUri);
        },
        drawRemains: async (pageIndex, words) =>
          finishPictures(whileOpen().drawRemains(pageIndex, words), toDataUri),
        async close() {
          document?.close();
          document = undefined;
          await file.close();
        },
      };
    },
  };
}
