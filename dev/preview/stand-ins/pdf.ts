import type { PdfService } from '../../../mobile/src/platform/file-services';
import { convertToLocalFile } from './local-files';

/** Returns the HTML that a phone would convert. The browser's Print command makes a PDF of it. */
export const pdf: PdfService = {
  async createPdf(html, fileName) {
    const htmlFileName = `${fileName.replace(/\.pdf$/i, '')}.html`;
    return convertToLocalFile(new File([html], htmlFileName, { type: 'text/html' }));
  },
};
