import { Type, type Static } from 'typebox';
import { StringEnum } from '../../schemas/builders.js';
import { CalendarDate, LocalizedText, Uuid } from '../../schemas/common.js';

const DeadlineType = StringEnum(
  ['bill', 'fine', 'vehicle', 'visa', 'tenancy', 'licence', 'vaccination'],
  { title: 'DeadlineType' },
);
export type DeadlineType = Static<typeof DeadlineType>;

export const Deadline = Type.Object(
  {
    deadlineType: DeadlineType,
    recordId: Uuid,
    dueDate: CalendarDate,
    title: LocalizedText,
    subtitle: LocalizedText,
    target: Type.String({
      description:
        "Selects the screen that a tap opens: a bill's provider, a fine's emirate:plate, a visa's relation, or else recordId.",
    }),
  },
  { title: 'Deadline', description: "The recordId of a vaccination is the child's id." },
);
export type Deadline = Static<typeof Deadline>;

export const DeadlineList = Type.Object(
  {
    items: Type.Array(Deadline),
    hash: Type.String({ description: 'Changes whenever items does.' }),
  },
  { title: 'DeadlineList' },
);
