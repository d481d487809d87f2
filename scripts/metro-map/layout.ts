import {
  METRO_LINES,
  METRO_MAP_SIZE,
  type MetroLine,
  type MetroLineId,
  type MetroStation,
} from '@/constants/metro-lines';

const CENTER_X = METRO_MAP_SIZE.width / 2;
const COLUMN_OFFSET = 40;
const TOP_MARGIN = 66;
const ROW_HEIGHT = 68;

/** -1 is the left column and 1 the right. A line's labels are on its outer side. */
const SIDES: Record<MetroLineId, number> = { red: -1, expo: 1, green: 1 };

/** These stations have a fixed row. Any other is one row below the previous stop of its line. */
const FIXED_ROW_INDEXES: Record<string, number> = {
  Centrepoint: 2,
  Union: 9,
  BurJuman: 15,
  'National Paints': 31,
};

export interface Stop {
  station: MetroStation;
  x: number;
  y: number;
  side: number;
}

export function getRowY(rowIndex: number): number {
  return TOP_MARGIN + rowIndex * ROW_HEIGHT;
}

export function getColumnX(side: number): number {
  return CENTER_X + side * COLUMN_OFFSET;
}

function layOutStops(line: MetroLine): Stop[] {
  let rowIndex = -1;
  return line.stations.map((station) => {
    rowIndex = FIXED_ROW_INDEXES[station.name.en] ?? rowIndex + 1;
    const isBranchStart = line.id === 'expo' && station.connection === 'red';
    const side = isBranchStart ? SIDES.red : SIDES[line.id];
    return { station, side, x: getColumnX(side), y: getRowY(rowIndex) };
  });
}

export const LINE_LAYOUTS = METRO_LINES.map((line) => ({ ...line, stops: layOutStops(line) }));
