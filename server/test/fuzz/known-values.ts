import { createLicence } from '../../dev/simulator/economy/licences.js';
import { createPerson } from '../../dev/simulator/residency/people.js';
import { registerVehicle } from '../../dev/simulator/transport/vehicles.js';
import { createBillItem, createPaymentRequest } from '../support/payments.js';
import { registerPhone } from '../support/push.js';
import { uploadPhoto } from '../support/submissions.js';
import { createUniqueEmail, type TestServer, type TestUser } from '../support/test-server.js';

/** The required parameters of the lists that have any. The other lists ignore them. */
const LIST_FILTERS = 'institutionType=school&type=pharmacy';
const LATITUDES = [25.08, 25.2, 25.27];
const LONGITUDES = [55.14, 55.27, 55.33];

/** Values that the simulator's fixtures accept, by field name. */
const FIXTURE_VALUES = {
  accountNumber: ['2001234567', '0501234567', '33123456', '7123456'],
  birthDate: ['2026-01-15'],
  card: [createPaymentRequest([]).card],
  fromLat: LATITUDES,
  fromLng: LONGITUDES,
  givenDate: ['2027-03-01'],
  lat: LATITUDES,
  licenceNumber: ['2123456'],
  lng: LONGITUDES,
  minutes: [60],
  month: ['2027-03'],
  name: ['Lina'],
  nameAr: ['نجمة الصباح'],
  nameEn: ['Najmat Al Sabah'],
  text: ['The bins were not emptied.'],
  toLat: LATITUDES,
  toLng: LONGITUDES,
  trackingNumber: ['EE473124829AE'],
  weightGrams: [500],
  zone: ['118MS'],
};

async function listItems(user: TestUser, path: string) {
  return (await user.get(path)).body.items ?? [];
}

/** Returns a function that lists the existing values for a field of the operation at `path`. */
export function createKnownValueLoader(server: TestServer, user: TestUser, path: string) {
  const listValues = async (listPath: string, key = 'id') =>
    (await listItems(user, listPath)).map((item) => item[key]);
  const collectionPath = path.split('/{')[0];
  const listPhotoIds = async () => [(await uploadPhoto(server, user)).body.id];
  const listShippingCodes = async () =>
    JSON.stringify((await user.get('/shipping-options')).body).match(/(?<="(?:id|code)":")[^"]+/g);
  const vehicle = registerVehicle(server.simulator);

  // The matching /code route ignores the property that it does not declare.
  const codeRequest =
    path.endsWith('/verify') &&
    user.post(path.replace('/verify', '/code'), {
      identifier: createUniqueEmail(),
      nationalId: createPerson(server.simulator, { isNational: true }).nationalId,
    });

  const loaders = {
    accountId: () => listValues('/linked-accounts'),
    activityCode: () => listValues('/trade-activities', 'code'),
    code: () => codeRequest.then(() => [server.simulator.messages.at(-1).code]),
    cursor: async () => [
      (await user.get(`${path}?limit=1&${LIST_FILTERS}`)).body.nextCursor ?? undefined,
    ],
    destination: listShippingCodes,
    doseId: async () => (await listValues('/children', 'doses')).flat().map((dose) => dose.id),
    flightNumber: () => listValues('/flights?direction=departure', 'number'),
    identifier: () => [createUniqueEmail(), '0501112233'],
    items: async () => [
      [{ kind: 'donation', refId: 'charity_a', amountFils: 5000 }],
      ...(await listItems(user, '/bills')).map((bill) => [createBillItem(bill)]),
    ],
    nationalId: () => [createPerson(server.simulator).nationalId],
    number: () => ['317/2026', '201/2026/2345678', createLicence(server.simulator).number],
    origin: listShippingCodes,
    photoId: listPhotoIds,
    plate: () => [vehicle.plate, 'K48213'],
    requestId: async () => [(await codeRequest).body.requestId],
    token: async () => [(await registerPhone(user)).token],
    trafficFileNumber: () => [vehicle.trafficFileNumber],
  };

  return async (field): Promise<unknown[]> => {
    if (field.name === 'id' && field.in === 'path') {
      return collectionPath === '/photos'
        ? listPhotoIds()
        : listValues(`${collectionPath}?${LIST_FILTERS}`);
    }
    return loaders[field.name]?.() ?? FIXTURE_VALUES[field.name] ?? [];
  };
}
