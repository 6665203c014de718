import { strToU8, zipSync } from 'fflate';

import { html } from '@/lib/export/html';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const SPREADSHEET = `${SCHEMAS}/spreadsheetml/2006/main`;
const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

type Cell = string | number;

/** Builds an XLSX file with one sheet of at most 26 columns. */
export function buildWorkbook(rows: readonly (readonly Cell[])[]): Buffer {
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE}.sheet.main+xml"/>
      <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${CONTENT_TYPE}.worksheet+xml"/>
    </Types>`,
    '_rels/.rels': formatRelationship('officeDocument', 'xl/workbook.xml'),
    'xl/_rels/workbook.xml.rels': formatRelationship('worksheet', 'worksheets/sheet1.xml'),
    'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONSHIPS}">
      <sheets><sheet name="Лист1" sheetId="1" r:id="rId1"/></sheets>
    </workbook>`,
    'xl/worksheets/sheet1.xml': `<worksheet xmlns="${SPREADSHEET}">
      <sheetData>${rows.map(formatRow).join('')}</sheetData>
    </worksheet>`,
  };
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);

  return Buffer.from(zipSync(Object.fromEntries(files)));
}

function formatRelationship(type: string, target: string): string {
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>
  </Relationships>`;
}

function formatRow(row: readonly Cell[], rowIndex: number): string {
  const cells = row.map((cell, columnIndex) => {
    const address = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;

    return typeof cell === 'number'
      ? `<c r="${address}"><v>${cell}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${html`${cell}`.markup}</t></is></c>`;
  });

  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}
