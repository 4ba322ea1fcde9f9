import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without `wasmBinary`, the library downloads its module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

/** Returns the text of each barcode in `image` that has one of a boarding pass's four formats. */
export async function scanBarcodes(image: Parameters<typeof readBarcodes>[0]): Promise<string[]> {
  const results = await readBarcodes(image, {
    formats: ['Aztec', 'PDF417', 'QRCode', 'DataMatrix'],
    textMode: 'Plain',
  });
  return results.map((result) => result.text);
}
