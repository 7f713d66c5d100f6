// Reads a PDF from standard input with pdf.js, in a process of its own because jest cannot load that ES module.
import { readFileSync } from 'node:fs';

import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

const { OPS } = await getResolvedPDFJS();
const pdf = await getDocumentProxy(new Uint8Array(readFileSync(0)), { verbosity: 0 });
const pages = [];
for (let number = 1; number <= pdf.numPages; number++) {
  const page = await pdf.getPage(number);
  const [, , width, height] = page.view;
  const items = (await page.getTextContent()).items
    .filter(({ str }) => str.trim())
    .map(({ str, transform, width: length }) => ({
      text: str,
      x: transform[4],
      y: height - transform[5],
      width: length,
    }));
  const operations = process.argv.includes('--art') ? (await page.getOperatorList()).fnArray : [];
  const count = (operation) => operations.filter((each) => each === operation).length;
  pages.push({ width, height, items, paths: count(OPS.constructPath), images: count(OPS.paintImageXObject) });
}
const outline = ((await pdf.getOutline()) ?? []).map(({ title }) => title);
process.stdout.write(JSON.stringify({ pages, outline, info: (await pdf.getMetadata()).info }));
