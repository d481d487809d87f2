import { ApiError } from '../../errors/api-error.js';
import type { AgencyGateway } from '../../gateway/agency-gateway.js';
import { normalizeCode } from '../../input/identifiers.js';
import { BUILDING_CODE_LENGTH, findBuilding, searchAddresses, type Address } from './gateway.js';

/** A `query` of digits alone is a building code; any other is search text. */
export async function findAddresses(gateway: AgencyGateway, query: string): Promise<Address[]> {
  const buildingCode = normalizeCode(query);
  if (!/^\d+$/.test(buildingCode)) {
    return (await gateway.call(searchAddresses, { query })).items;
  }
  if (buildingCode.length !== BUILDING_CODE_LENGTH) {
    throw new ApiError(
      'building_code_invalid',
      `query has ${buildingCode.length} digits, but a building code has ${BUILDING_CODE_LENGTH}`,
    );
  }
  const { address } = await gateway.call(findBuilding, { buildingCode });
  if (!address) {
    throw new ApiError('building_code_not_found', 'no building has the code in query');
  }
  return [address];
}
