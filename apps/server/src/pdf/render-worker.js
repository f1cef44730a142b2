// JavaScript, because a worker thread does not inherit the TypeScript loader of its parent.
import pdfmake from 'pdfmake';
import fonts from 'pdfmake/fonts/Roboto.js';

const fontPaths = new Set(Object.values(fonts.Roboto));

// Roboto has the Czech and Slovak letters, which the standard PDF fonts lack.
pdfmake.setFonts(fonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => fontPaths.has(path));
pdfmake.addTableLayouts({
  ruled: {
    hLineWidth: () => 0.5,
    vLineWidth: () => 0,
    hLineColor: () => '#B9C1CE',
    paddingLeft: () => 8,
    paddingRight: () => 8,
    paddingTop: () => 3,
    paddingBottom: () => 3,
  },
});

export default function renderDocument({ numberedFooter, ...definition }) {
  if (numberedFooter) {
    definition.footer = (pageNumber, pageCount) => ({
      text: `${numberedFooter} · ${pageNumber}/${pageCount}`,
      alignment: 'center',
      marginTop: 12,
    });
  }
  return pdfmake.createPdf(definition).getBuffer();
}
