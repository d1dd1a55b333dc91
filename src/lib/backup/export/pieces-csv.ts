import Papa from 'papaparse';

import { groupByKey } from '@/lib/collections/arrays';
import type { DecorationLayer, MediaKind, Piece, Reflection } from '@/lib/database/schema';
import type { Cone } from '@/lib/domain/cones';
import { getMaterialName, getPieceTitle, getRecipeName } from '@/lib/domain/display-names';
import { PIECE_STATUS_LABELS, STAGE_LABELS } from '@/lib/domain/stages';
import { ATMOSPHERE_LABELS, FORMING_METHOD_LABELS } from '@/lib/domain/techniques';
import { describeLayer, getLayerTitle } from '@/lib/pieces/layers/layer-fields';
import { joinDetails } from '@/lib/text/format-text';

import {
  indexRecords,
  type NotebookRecord,
  type NotebookRecords,
} from '../format/notebook-records';

// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^(\s*[=+\-@]|[\t\r])/;

type Cell = string | number | null | undefined;
type Columns<Row> = Record<string, (row: Row) => Cell>;
type GetName = (id: string | null) => string | undefined;

/** Returns pieces.csv: one row for each piece, in the order of their numbers. */
export function buildPiecesCsv(records: NotebookRecords): string {
  const getName = createNameLookup(records);
  const columns: Columns<Piece> = {
    Number: (piece) => piece.pieceNumber,
    Title: getPieceTitle,
    Form: (piece) => piece.form,
    Folder: (piece) => getName(piece.folderId),
    'Clay body': (piece) => getName(piece.clayBodyId) ?? piece.clayBodyText,
    Stage: (piece) => STAGE_LABELS[piece.stage],
    Status: (piece) => PIECE_STATUS_LABELS[piece.status],
    ...buildStageColumns(records),
    ...buildListColumns(records, getName),
  };
  const cellGetters = Object.values(columns);
  const rows = [...records.pieces]
    .sort((first, second) => first.pieceNumber - second.pieceNumber)
    .map((piece) => cellGetters.map((getCell) => getCell(piece)));

  const csv = Papa.unparse([Object.keys(columns), ...rows], { escapeFormulae: FORMULA_PREFIX });
  return BYTE_ORDER_MARK + csv;
}

function createNameLookup({ folders, materials, recipes }: NotebookRecords): GetName {
  const names = new Map<string | null, string>();
  for (const folder of folders) names.set(folder.id, folder.name);
  for (const material of materials) names.set(material.id, getMaterialName(material));
  for (const recipe of recipes) names.set(recipe.id, getRecipeName(recipe));
  return (id) => names.get(id);
}

function buildStageColumns(records: NotebookRecords): Columns<Piece> {
  return {
    ...joinStageRecords(records.formedData, {
      'Formed date': (row) => row.date,
      'Forming method': (row) => row.method && FORMING_METHOD_LABELS[row.method],
      'Formed height (mm)': (row) => row.heightMm,
      'Formed width (mm)': (row) => row.widthMm,
      'Wet weight (g)': (row) => row.wetWeightG,
      'Formed notes': (row) => row.notes,
    }),
    ...joinStageRecords(records.trimmedData, {
      'Trimmed date': (row) => row.date,
      'Trimmed height (mm)': (row) => row.heightMm,
      'Trimmed width (mm)': (row) => row.widthMm,
      'Trimmed weight (g)': (row) => row.weightG,
      'Trimmed notes': (row) => row.notes,
    }),
    ...joinStageRecords(records.bisqueData, {
      'Bisque date': (row) => row.date,
      'Bisque cone': (row) => formatCone(row.cone),
      'Bisque notes': (row) => row.notes,
    }),
    ...joinStageRecords(records.glazeFiringData, {
      'Glazed date': (row) => row.date,
      'Glaze cone': (row) => formatCone(row.cone),
      Atmosphere: (row) => row.atmosphere && ATMOSPHERE_LABELS[row.atmosphere],
      'Glazed notes': (row) => row.notes,
    }),
    ...joinStageRecords(records.finishedData, {
      'Finished date': (row) => row.date,
      'Finished height (mm)': (row) => row.heightMm,
      'Finished width (mm)': (row) => row.widthMm,
      'Finished weight (g)': (row) => row.weightG,
      'Finished notes': (row) => row.notes,
    }),
  };
}

/** Converts `columns` of a stage record to columns of its piece. */
function joinStageRecords<Row extends NotebookRecord>(
  rows: Row[],
  columns: Columns<Row>,
): Columns<Piece> {
  const rowsByPieceId = indexRecords(rows);
  const pieceColumns: Columns<Piece> = {};
  for (const [header, getCell] of Object.entries(columns)) {
    pieceColumns[header] = (piece) => {
      const row = rowsByPieceId.get(piece.id);
      return row && roundMeasurement(getCell(row));
    };
  }
  return pieceColumns;
}

/** Returns the columns whose cells hold one line for each record. */
function buildListColumns(records: NotebookRecords, getName: GetName): Columns<Piece> {
  const layers = groupByKey(
    [...records.decorationLayers].sort(compareLayers),
    (row) => row.pieceId,
  );
  const reflections = groupByKey(records.reflections, (row) => row.pieceId);
  const media = groupByKey(records.media, (row) => row.ownerId);

  function formatLayer(layer: DecorationLayer): string {
    const materialName = getName(layer.materialId) ?? getName(layer.recipeId) ?? layer.materialText;
    const title = getLayerTitle({ ...layer, materialName });
    return joinDetails([title, describeLayer(layer), layer.notes]);
  }

  function listFileNames(piece: Piece, kind: MediaKind): Cell {
    const rows = media.get(piece.id)?.filter((row) => row.kind === kind);
    return rows?.map((row) => row.fileName).join('\n');
  }

  return {
    Layers: (piece) => layers.get(piece.id)?.map(formatLayer).join('\n'),
    Reflections: (piece) => reflections.get(piece.id)?.map(formatReflection).join('\n'),
    Photos: (piece) => listFileNames(piece, 'photo'),
    Videos: (piece) => listFileNames(piece, 'video'),
  };
}

function compareLayers(first: DecorationLayer, second: DecorationLayer): number {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

function formatReflection({ date, worked, improve }: Reflection): string {
  return joinDetails([date, worked && `Worked: ${worked}`, improve && `Improve: ${improve}`]);
}

/** A spreadsheet would read a bare "06" as 6, which is a much hotter cone. */
function formatCone(cone: Cone | null): Cell {
  return cone && `Cone ${cone}`;
}

function roundMeasurement(cell: Cell): Cell {
  return typeof cell === 'number' ? Math.round(cell * 100) / 100 : cell;
}
