import { constants, deflateRawSync, deflateSync } from 'node:zlib';

/** Returns a PDF with one page per content stream. Each is deflated, after any `innerFilters`. */
export function buildPdf(
  pageContents: (string | Buffer)[],
  trailerEntries = '',
  innerFilters = '',
): Buffer {
  const pageReferences = pageContents.map((_, index) => `${3 + index * 2} 0 R`).join(' ');
  const resources = '<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>';
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Kids[${pageReferences}]/Count ${pageContents.length}>>`,
    ...pageContents.flatMap((content, index) => {
      const stream = deflateSync(content, { level: 1 }).toString('latin1');
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Resources${resources}/Contents ${4 + index * 2} 0 R>>`,
        `<</Filter[/FlateDecode${innerFilters}]/Length ${stream.length}>>\nstream\n${stream}\nendstream`,
      ];
    }),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(
    `%PDF-1.4\n${body}trailer\n<</Root 1 0 R${trailerEntries}>>\n%%EOF\n`,
    'latin1',
  );
}

/** Returns a zlib stream of zeros, by repeating the blocks of one megabyte. */
export function buildDeflatedZeros(megabyteCount: number): Buffer {
  const blocks = deflateRawSync(Buffer.alloc(2 ** 20), { finishFlush: constants.Z_FULL_FLUSH });
  const adlerChecksum = Buffer.from([0, 0, 0, 1]);
  adlerChecksum.writeUInt16BE((megabyteCount * 2 ** 20) % 65_521);
  const [header, finalBlock] = [Buffer.from([0x78, 0x9c]), Buffer.from([3, 0])];
  return Buffer.concat([
    header,
    ...Array<Buffer>(megabyteCount).fill(blocks),
    finalBlock,
    adlerChecksum,
  ]);
}
