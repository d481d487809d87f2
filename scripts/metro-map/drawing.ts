import { METRO_MAP_SIZE } from '@/constants/metro-lines';
import { PALETTES } from '@/constants/theme';
import { createLocalizedText } from '@/services/locale';
import type { LocalizedText } from '@/types/api';
import { getColumnX, getRowY, LINE_LAYOUTS, type Stop } from './layout';

const COLORS = PALETTES.light;
const LABEL_OFFSET = 34;
const LEGEND_X = 470;
const LEGEND_ROW_INDEX = 23;

/** Draws the Arabic name above the English one, on the given `side` of the point. */
function drawLabel({ ar, en }: LocalizedText, x: number, y: number, side: number): string {
  return `
    <g transform="translate(${x + side * LABEL_OFFSET} ${y})" text-anchor="${side < 0 ? 'end' : 'start'}">
      <text y="-6" fill="${COLORS.text}">\u2067${ar}\u2069</text>
      <text y="23" font-size="23" fill="${COLORS.textMuted}">${en.replaceAll('&', '&amp;')}</text>
    </g>`;
}

function drawTrack(points: { x: number; y: number }[], color: string): string {
  return `<polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}" fill="none"
    stroke="${color}" stroke-width="14" stroke-linejoin="round" stroke-linecap="round"/>`;
}

function drawStationMark(x: number, y: number, color: string, fill = COLORS.surface): string {
  return `<circle cx="${x}" cy="${y}" r="12" fill="${fill}" stroke="${color}" stroke-width="6"/>`;
}

function drawInterchangeMark(startX: number, endX: number, y: number): string {
  return `<rect x="${startX - 17}" y="${y - 17}" width="${endX - startX + 34}" height="34" rx="17"
    fill="${COLORS.surface}" stroke="${COLORS.text}" stroke-width="6"/>`;
}

function drawTramMark(x: number, y: number): string {
  return drawStationMark(x, y, COLORS.text, COLORS.primary);
}

function drawStop({ station, x, y, side }: Stop, color: string): string {
  const label = drawLabel(station.name, x, y, side);
  switch (station.connection) {
    case 'red':
      // The Red Line draws the stations that it shares.
      return '';
    case 'green':
      return drawInterchangeMark(x, getColumnX(-side), y) + label;
    case 'expo':
      return drawInterchangeMark(x, x, y) + label;
    case 'tram':
      return drawTramMark(x, y) + label;
    default:
      return drawStationMark(x, y, color) + label;
  }
}

/** The creek passes between Al Ras and Al Ghubaiba. */
function drawCreek(): string {
  const y = getRowY(12.5);
  return `<path d="M-20 ${y + 70} C160 ${y + 70} 160 ${y} 340 ${y} H${METRO_MAP_SIZE.width}"
    fill="none" stroke="${COLORS.infoTint}" stroke-width="16"/>`;
}

function drawLegend(): string {
  const sampleTrack = [
    { x: -16, y: 0 },
    { x: 16, y: 0 },
  ];
  const entries = [
    ...LINE_LAYOUTS.filter(({ id }) => id !== 'expo').map(({ id, color }) => ({
      mark: drawTrack(sampleTrack, color),
      name: createLocalizedText(({ t }) => t(`metroMap.lines.${id}`)),
    })),
    { mark: drawInterchangeMark(0, 0, 0), name: { ar: 'محطة تبديل', en: 'Interchange' } },
    { mark: drawTramMark(0, 0), name: { ar: 'ربط بالترام', en: 'Tram link' } },
  ];
  const rows = entries.map(
    ({ mark, name }, index) => `
      <g transform="translate(${LEGEND_X} ${getRowY(LEGEND_ROW_INDEX + index)})">
        ${mark}${drawLabel(name, 0, 0, 1)}
      </g>`,
  );
  const top = getRowY(LEGEND_ROW_INDEX - 0.8);
  const height = getRowY(LEGEND_ROW_INDEX + entries.length - 0.2) - top;
  return `<rect x="${LEGEND_X - 46}" y="${top}" width="270" height="${height}" rx="24"
    fill="${COLORS.background}"/>${rows.join('')}`;
}

export function drawMetroMap(): string {
  const tracks = LINE_LAYOUTS.map(({ stops, color }) => drawTrack(stops, color));
  const stations = LINE_LAYOUTS.flatMap(({ stops, color }) =>
    stops.map((stop) => drawStop(stop, color)),
  );
  return `
    <svg viewBox="0 0 ${METRO_MAP_SIZE.width} ${METRO_MAP_SIZE.height}" font-size="24"
      style="display: block; background: ${COLORS.surface}">
      ${[drawCreek(), ...tracks, ...stations, drawLegend()].join('')}
    </svg>`;
}
