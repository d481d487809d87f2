import { Type, type Static } from 'typebox';
import { Nullable, StringEnum } from '../../schemas/builders.js';
import { CalendarDate, LocalizedText, Uuid } from '../../schemas/common.js';

const DoseStatus = StringEnum(['upcoming', 'due', 'overdue', 'given'], { title: 'DoseStatus' });
export type DoseStatus = Static<typeof DoseStatus>;

const Dose = Type.Object(
  {
    id: Uuid,
    childId: Uuid,
    vaccine: LocalizedText,
    protectsAgainst: LocalizedText,
    ageMonths: Type.Integer(),
    dueDate: CalendarDate,
    givenDate: Nullable(CalendarDate),
    status: DoseStatus,
  },
  { title: 'Dose' },
);
export type Dose = Static<typeof Dose>;

export const Child = Type.Object(
  {
    id: Uuid,
    name: Type.String(),
    birthDate: CalendarDate,
    doses: Type.Array(Dose, { description: 'Earliest dueDate first.' }),
  },
  { title: 'Child' },
);
export type Child = Static<typeof Child>;

export const ChildRequest = Type.Object(
  { name: Type.String({ maxLength: 60 }), birthDate: CalendarDate },
  { title: 'ChildRequest' },
);
export type ChildRequest = Static<typeof ChildRequest>;

export const DoseParams = Type.Object({ id: Uuid, doseId: Uuid });

export const DoseUpdate = Type.Object(
  { givenDate: Nullable(CalendarDate) },
  { title: 'DoseUpdate' },
);
