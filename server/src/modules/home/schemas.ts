import { Type, type Static } from 'typebox';
import { AgencyId } from '../../schemas/agencies.js';
import { Nullable } from '../../schemas/builders.js';
import { Deadline } from '../deadlines/schemas.js';
import { PrayerDay } from '../prayer-times/gateway.js';
import { User } from '../profile/schemas.js';
import { WeatherHour } from '../weather/gateway.js';

export const HOME_DEADLINE_COUNT = 2;

export const Home = Type.Object(
  {
    user: Nullable(User),
    totalDueFils: Type.Integer({
      description: "Open bills, and open fines on the user's vehicles.",
    }),
    dueBillCount: Type.Integer(),
    dueFineCount: Type.Integer(),
    deadlines: Type.Array(Deadline, {
      maxItems: HOME_DEADLINE_COUNT,
      description: 'The most urgent.',
    }),
    deadlineListHash: Nullable(
      Type.String({ description: 'The hash that GET /deadlines would return.' }),
    ),
    linkedAccountCount: Type.Integer(),
    unreadCount: Type.Integer(),
    prayerDays: Type.Array(PrayerDay, { description: 'Up to seven days, starting today.' }),
    weather: Nullable(WeatherHour),
    unavailableAgencies: Type.Array(AgencyId),
    minimumAppVersion: Type.String(),
  },
  { title: 'Home' },
);
export type Home = Static<typeof Home>;
