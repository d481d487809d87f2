import { SERVICE_CATALOG } from '@/constants/service-catalog';
import type { Service } from '@/constants/services/service';
import { BUSINESS_OWNER, disconnectNetwork, NATIONAL, RESIDENT, type Scene } from '../scene';
import { PREVIEW_API_URL } from '../scene-page';

/** GET /home keeps working, because the guards read the user from it before the screen opens. */
function isScreenRequest({ href }: URL): boolean {
  return href.startsWith(PREVIEW_API_URL) && href !== `${PREVIEW_API_URL}/home`;
}

function getTestLogin({ access, category }: Service): string {
  if (access === 'national') {
    return NATIONAL;
  }
  return category === 'business' ? BUSINESS_OWNER : RESIDENT;
}

function createStateScenes(service: Service): Scene[] {
  const { id, route, access, agency } = service;
  const user = getTestLogin(service);
  const problem = { status: 500, code: 'internal_error' };
  const scenes: Scene[] = [
    { name: `${id}-offline`, route, user, interact: ({ page }) => disconnectNetwork(page) },
    {
      name: `${id}-error`,
      route,
      user,
      prepare: ({ page }) =>
        page.route(isScreenRequest, (request) =>
          request.fulfill({ status: 500, contentType: 'application/problem+json', json: problem }),
        ),
    },
  ];
  if (agency) {
    scenes.push({
      name: `${id}-outage`,
      route,
      user,
      prepare: ({ backend }) => backend.setFault(agency, 'unavailable'),
    });
  }
  if (access === 'account') {
    scenes.push({ name: `${id}-empty`, route, user: (backend) => backend.signIn() });
  }
  return scenes;
}

export default SERVICE_CATALOG.flatMap(createStateScenes);
