import {
  type PDFContext,
  PDFCrossRefStream,
  PDFHeader,
  type PDFObject,
  PDFObjectStream,
  type PDFRef,
  type PDFStream,
  PDFTrailer,
  typedArrayFor,
} from '@cantoo/pdf-lib';

type Part = string | Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>;

function serialize(...parts: Part[]): Uint8Array {
  const sizes = parts.map((part) => (typeof part === 'string' ? part.length : part.sizeInBytes()));
  const bytes = new Uint8Array(sizes.reduce((sum, size) => sum + size, 0));
  let offset = 0;
  parts.forEach((part, index) => {
    if (typeof part === 'string') bytes.set(typedArrayFor(part), offset);
    else part.copyBytesInto(bytes, offset);
    offset += sizes[index];
  });
  return bytes;
}

/**
 * Writes a new PDF as it is made, where pdf-lib's own `save` holds every stream and then the whole
 * file. Streams go to the disk at once. Small objects wait in the context and are packed at the end.
 */
export async function startPdf(context: PDFContext, append: (bytes: Uint8Array) => Promise<void>) {
  const trailer = context.obj({});
  const crossReferences = PDFCrossRefStream.create(trailer);
  let writtenBytes = 0;

  function write(bytes: Uint8Array) {
    writtenBytes += bytes.length;
    return append(bytes);
  }

  async function addStream(stream: PDFStream): Promise<PDFRef> {
    const ref = context.nextRef();
    crossReferences.addUncompressedEntry(ref, writtenBytes);
    stream.updateDict();
    await write(serialize(`${ref.objectNumber} 0 obj\n`, stream.dict, '\nstream\n'));
    // pdf-lib would copy the contents byte by byte, at 15 MB a second on Hermes.
    await write(stream.getContents());
    await write(serialize('\nendstream\nendobj\n'));
    return ref;
  }

  async function finish(roots: { Root: PDFRef; Info: PDFRef }): Promise<void> {
    const waiting = context.enumerateIndirectObjects();
    const pack = await addStream(PDFObjectStream.withContextAndObjects(context, waiting));
    waiting.forEach(([ref], index) => crossReferences.addCompressedEntry(ref, pack, index));

    // The table counts object 0, and itself.
    const entries = context.obj({ ...roots, Size: pack.objectNumber + 2 }).entries();
    for (const [key, value] of entries) trailer.set(key, value);
    const tableOffset = writtenBytes;
    await addStream(crossReferences);
    await write(serialize(PDFTrailer.forLastCrossRefSectionOffset(tableOffset), '\n'));
  }

  // Object streams came with version 1.5.
  await write(serialize(PDFHeader.forVersion(1, 5), '\n'));
  return { addStream, finish };
}
