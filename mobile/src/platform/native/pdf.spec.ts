import { loadAdapter } from '../../../test/native/load-adapter';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/fake-file-system'),
);

function createService(country = 'PT') {
  const convert = jest.fn(async ({ html }) => {
    jest.requireMock('@dr.pogodin/react-native-fs').contentsByPath.set('/tmp/output.pdf', html);
    return { filePath: '/tmp/output.pdf' };
  });
  const nativeModules = { HtmlToPdf: { convert }, RNLocalize: { getCountry: () => country } };
  return { service: loadAdapter('pdf', { nativeModules }).createPdfService(), convert };
}

afterEach(() => jest.useRealTimers());

it('returns a file URI in the cache with a safe name', async () => {
  const file = await createService().service.createPdf('<p>', 'Lisbon/Porto.pdf');

  expect(file.uri).toMatch(/^file:\/\/\/caches\/.+\/Lisbon%20Porto\.pdf$/);
});

it.each([
  ['PT', 595, 842],
  ['US', 612, 792],
])('uses white pages in the paper size of %s', async (country, width, height) => {
  const { service, convert } = createService(country);

  await service.createPdf('<p>', 'Trip.pdf');

  expect(convert.mock.lastCall[0]).toMatchObject({ width, height, bgColor: '#ffffff' });
});

it('keeps concurrent conversions apart', async () => {
  const { service } = createService();

  const pdfs = await Promise.all([
    service.createPdf('1', 'A.pdf'),
    service.createPdf('22', 'B.pdf'),
  ]);

  expect(pdfs).toMatchObject([{ sizeBytes: 1 }, { sizeBytes: 2 }]);
});

it('continues after a conversion that never finishes', async () => {
  const { service, convert } = createService();
  convert.mockReturnValueOnce(new Promise(() => {}));
  jest.useFakeTimers();

  const results = Promise.allSettled([
    service.createPdf('1', 'A.pdf'),
    service.createPdf('2', 'B.pdf'),
  ]);
  await jest.runAllTimersAsync();

  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
