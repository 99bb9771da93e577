import { execFileSync } from 'node:child_process';

// PDF.js needs ES modules, which Jest's module loader does not provide.
const READER_SCRIPT = `
  import { readFileSync } from 'node:fs';
  import { extractText, getDocumentProxy } from 'unpdf';
  const pdf = await getDocumentProxy(new Uint8Array(readFileSync(0)), { verbosity: 0 });
  const { text } = await extractText(pdf);
  const pages = await Promise.all(text.map(async (pageText, index) => {
    const links = await (await pdf.getPage(index + 1)).getAnnotations();
    const linkedPageIndexes = await Promise.all(links.map(link => pdf.getPageIndex(link.dest[0])));
    return { text: pageText, linkedPageIndexes };
  }));
  console.log(JSON.stringify(pages));
`;

/** Returns the text and the link targets of each page, as PDF.js reads them. */
export function readPdf(bytes) {
  return JSON.parse(
    execFileSync(
      process.execPath,
      ['--input-type=module', '--eval', READER_SCRIPT],
      { input: bytes },
    ),
  );
}
