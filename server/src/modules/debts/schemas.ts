import { Type, type Static } from 'typebox';
import { AgencyId } from '../../schemas/agencies.js';
import { StringEnum } from '../../schemas/builders.js';
import { AmountFils, Uuid } from '../../schemas/common.js';

const Debt = Type.Object(
  {
    kind: StringEnum(['bill', 'fine']),
    refId: Uuid,
    amountFils: AmountFils,
    agency: AgencyId,
    subject: Type.String({ description: 'The account number or the plate.' }),
  },
  { title: 'Debt' },
);
export type Debt = Static<typeof Debt>;

export const DebtList = Type.Object(
  { items: Type.Array(Debt), unavailableAgencies: Type.Array(AgencyId) },
  { title: 'DebtList' },
);
export type DebtList = Static<typeof DebtList>;
