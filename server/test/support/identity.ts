import { createPerson, type Person } from '../../dev/simulator/residency/people.js';
import type { TestServer, TestUser } from './test-server.js';

/** Returns the body for POST /me/identity/verify, with the code that `person` received. */
export async function requestIdentityCode(server: TestServer, user: TestUser, person: Person) {
  const { body } = await user.post('/me/identity/code', { nationalId: person.nationalId });
  return { requestId: body.requestId, code: server.listMessages(person.mobile).at(-1).code };
}

/** Signs in a new user who has verified the ID of `person`, by default a new non-national. */
export async function signInVerified(server: TestServer, person = createPerson(server.simulator)) {
  const user = await server.signIn();
  await user.post('/me/identity/verify', await requestIdentityCode(server, user, person));
  return { ...user, person };
}
