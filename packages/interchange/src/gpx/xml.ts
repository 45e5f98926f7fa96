import type { RoutePoint } from '@plimsoll/training';
import { parseISO } from 'date-fns/parseISO';
import { XMLParser } from 'fast-xml-parser';

import { Refusal } from '../problems';
import { SLICE_CHARS } from '../progress';

// Segments stay text at first, so that their points can be parsed a slice at a time.
const parser = new XMLParser({
  ignoreAttributes: (name) => name !== 'lat' && name !== 'lon',
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  stopNodes: ['gpx.trk.trkseg', 'trkpt.extensions'],
});

export interface GpxTrack {
  name: string;
  type: string;
  description: string;
  /** Each is the XML of its points. */
  segments: string[];
}

function parseXml(xml: string): unknown {
  try {
    return parser.parse(xml);
  } catch {
    throw new Refusal('This GPX file is damaged or cut short. Export it again.');
  }
}

function children(node: unknown, name: string): unknown[] {
  return node instanceof Object ? [Reflect.get(node, name) ?? []].flat() : [];
}

function texts(node: unknown, name: string): string[] {
  return children(node, name).filter((child) => typeof child === 'string');
}

function text(node: unknown, name: string): string {
  return texts(node, name)[0]?.trim() ?? '';
}

export function tracksIn(xml: string): GpxTrack[] {
  const [gpx] = children(parseXml(xml), 'gpx');
  return children(gpx, 'trk').map((track) => ({
    name: text(track, 'name'),
    type: text(track, 'type'),
    description: text(track, 'desc'),
    segments: texts(track, 'trkseg'),
  }));
}

/** Cuts a segment between points. */
export function slicesOf(segment: string): string[] {
  const slices = [];
  const pointEnd = /<\/(\w+:)?trkpt\s*>/g;
  for (let start = 0; start < segment.length;) {
    pointEnd.lastIndex = start + SLICE_CHARS;
    const end = pointEnd.test(segment) ? pointEnd.lastIndex : segment.length;
    slices.push(segment.slice(start, end));
    start = end;
  }
  return slices;
}

/** GPX times are UTC, whether or not they say so. */
function instantOf(time: string): number {
  return parseISO(/:.*[Z+-]/.test(time) ? time : `${time}Z`).getTime();
}

function degrees(written: string): number {
  return parseFloat(written.replace(',', '.'));
}

/** What a point lacks is NaN. */
export function pointsIn(slice: string): RoutePoint[] {
  return children(parseXml(slice), 'trkpt').map((point) => ({
    lat: degrees(text(point, 'lat')),
    lng: degrees(text(point, 'lon')),
    t: instantOf(text(point, 'time')),
  }));
}
