import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {buildDirectionsUrl} from '../../src/domain/mosques/directions';
import {createOverpassSearch} from '../../src/services/mosques/overpass';
import {LAT_DEGREES_PER_METER} from '../qibla/fixtures';

const LAT = 51.50741;
const LNG = -0.12784;

let sendResponse: (response: ServerResponse) => void;
let requests: {request: IncomingMessage; body: string}[];
const server = createServer(async (request, response) => {
  requests.push({request, body: await text(request)});
  sendResponse(response.setHeader('Connection', 'close'));
});

beforeAll(
  () => new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve)),
);
beforeEach(() => {
  requests = [];
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => {
  server.closeAllConnections();
  return new Promise(resolve => server.close(resolve));
});

const findMosques = () =>
  createOverpassSearch({
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/api/interpreter`,
    userAgent: 'Fanous/1.0.0 (app.fanous)',
  }).find(LAT, LNG);

function setResponse(body: object | string, status = 200) {
  sendResponse = response =>
    response
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
}

test('sends one POST with the User-Agent and the rounded coordinates', async () => {
  setResponse({elements: []});
  await findMosques();
  expect(requests).toHaveLength(1);
  const [{request, body}] = requests;
  expect([request.method, request.url]).toEqual(['POST', '/api/interpreter']);
  expect(request.headers).toMatchObject({
    'user-agent': 'Fanous/1.0.0 (app.fanous)',
    'content-type': 'application/x-www-form-urlencoded',
  });
  expect(Object.fromEntries(new URLSearchParams(body))).toEqual({
    data: '[out:json][timeout:10];nwr["amenity"="place_of_worship"]["religion"="muslim"](around:5080,51.507,-0.128);out center;',
  });
});

test('parses nodes, ways and relations, with distances from the exact origin', async () => {
  setResponse({
    elements: [
      {
        type: 'node',
        id: 123,
        lat: LAT + 1350 * LAT_DEGREES_PER_METER,
        lon: LNG,
        tags: {name: 'Central Mosque'},
      },
      {
        type: 'way',
        id: 123,
        center: {lat: LAT + 200 * LAT_DEGREES_PER_METER, lon: LNG},
        nodes: [1, 2, 3, 1],
        tags: {
          name: 'مسجد النور',
          'addr:housenumber': '82',
          'addr:street': 'High Road',
          'addr:city': 'London',
        },
      },
      {
        type: 'relation',
        id: 7,
        center: {lat: LAT - 900 * LAT_DEGREES_PER_METER, lon: LNG},
        members: [],
        tags: {'name:en': 'Courtyard Mosque', 'addr:full': 'By the river'},
      },
      {
        type: 'node',
        id: 8,
        lat: LAT + 5040 * LAT_DEGREES_PER_METER,
        lon: LNG,
        tags: {name: 'Outside the radius'},
      },
    ],
  });
  expect(await findMosques()).toEqual([
    {
      placeId: 'way/123',
      name: 'مسجد النور',
      lat: LAT + 200 * LAT_DEGREES_PER_METER,
      lng: LNG,
      address: '82 High Road, London',
      distanceM: 200,
    },
    {
      placeId: 'relation/7',
      name: 'Courtyard Mosque',
      lat: LAT - 900 * LAT_DEGREES_PER_METER,
      lng: LNG,
      address: 'By the river',
      distanceM: 900,
    },
    {
      placeId: 'node/123',
      name: 'Central Mosque',
      lat: LAT + 1350 * LAT_DEGREES_PER_METER,
      lng: LNG,
      address: '',
      distanceM: 1350,
    },
  ]);
});

test('limits 2,000 elements to the nearest 20', async () => {
  setResponse({
    elements: Array.from({length: 2000}, (_, id) => ({
      type: 'node',
      id,
      lat: LAT + (2000 - id) * 2 * LAT_DEGREES_PER_METER,
      lon: LNG,
      tags: {name: `Mosque ${id}`},
    })),
  });
  expect((await findMosques()).map(({placeId}) => placeId)).toEqual(
    Array.from({length: 20}, (_, index) => `node/${1999 - index}`),
  );
});

test('returns empty strings for missing tags', async () => {
  setResponse({
    elements: [
      {type: 'node', id: 1, lat: LAT, lon: LNG},
      {
        type: 'node',
        id: 2,
        lat: LAT + 0.01,
        lon: LNG,
        tags: {name: ' ', 'addr:housenumber': '4'},
      },
    ],
  });
  expect(await findMosques()).toMatchObject([
    {placeId: 'node/1', name: '', address: ''},
    {placeId: 'node/2', name: '', address: ''},
  ]);
});

test('skips an element without coordinates', async () => {
  setResponse({elements: [{type: 'relation', id: 3, tags: {name: 'An-Nur'}}]});
  expect(await findMosques()).toEqual([]);
});

test.each([
  ['429', '<html>rate_limited</html>', 429, /429/],
  ['504', '<html>too busy</html>', 504, /504/],
  ['200 with HTML', '<html>Sign in to the Wi-Fi</html>', 200, /JSON/],
  [
    '200 with a remark',
    {elements: [], remark: 'runtime error: Query timed out'},
    200,
    /timed out/,
  ],
  ['200 with other JSON', {ok: true}, 200, /no "elements"/],
])(
  'rejects status %s without a retry',
  async (_name, body, status, expectedMessage) => {
    setResponse(body, status);
    await expect(findMosques()).rejects.toMatchObject({
      message: expect.stringMatching(expectedMessage),
    });
    expect(requests).toHaveLength(1);
  },
);

test('rejects when the server closes the connection', async () => {
  sendResponse = response => response.destroy();
  await expect(findMosques()).rejects.toMatchObject({message: 'fetch failed'});
});

test('aborts a stalled response body at the 10-second timeout', async () => {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  sendResponse = response => response.writeHead(200).write('{"elements": [');
  const search = findMosques();
  expect((await fetchSpy.mock.results[0].value).status).toBe(200);

  const [fireTimeout] = setTimeoutSpy.mock.calls.find(
    ([, delay]) => delay === 10_000,
  )!;
  fireTimeout();
  await expect(search).rejects.toMatchObject({name: 'AbortError'});
});

test('encodes brackets and & of a name in the directions URL', async () => {
  setResponse({
    elements: [
      {
        type: 'node',
        id: 1,
        lat: 51.5,
        lon: -0.16,
        tags: {name: 'Mosque & School (East)'},
      },
    ],
  });
  const [mosque] = await findMosques();
  expect(buildDirectionsUrl(mosque, 'geoUri')).toBe(
    'geo:0,0?q=51.500000,-0.160000(Mosque%20%26%20School%20%28East%29)',
  );
  expect(buildDirectionsUrl(mosque, 'appleMaps')).toBe(
    'https://maps.apple.com/?daddr=51.500000,-0.160000',
  );
});
