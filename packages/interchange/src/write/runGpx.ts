import type { Route, RoutePoint, RunSession } from '@plimsoll/training';
import XMLBuilder from 'fast-xml-builder';

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true });

/** About a centimetre. Fixed decimals also keep `1e-7`, which GPX forbids, out of the file. */
const DEGREE_DECIMALS = 7;

/** XML has no way to write control characters. */
const NOT_IN_XML = /[^\t\n\r\u0020-\uFFFD]/g;

function trackPoint({ lat, lng, t }: RoutePoint) {
  return {
    '@lat': lat.toFixed(DEGREE_DECIMALS),
    '@lon': lng.toFixed(DEGREE_DECIMALS),
    time: new Date(t).toISOString(),
  };
}

/** GPX 1.1, with a new segment after each pause. */
export function runGpx({ title, notes, startedAt }: RunSession, { stretches }: Route): string {
  return builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': 'Plimsoll',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { time: new Date(startedAt).toISOString() },
      trk: {
        name: title.replace(NOT_IN_XML, ''),
        desc: notes?.replace(NOT_IN_XML, ''),
        type: 'running',
        trkseg: stretches.map((stretch) => ({ trkpt: stretch.map(trackPoint) })),
      },
    },
  });
}
