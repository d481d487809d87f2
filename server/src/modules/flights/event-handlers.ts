import type { FastifyPluginAsync } from 'fastify';
import { notifySubscribers } from '../notifications/create-notifications.js';
import { updateFollowers } from './followers.js';
import { flightStatusChanged, listFlights } from './gateway.js';
import { formatFlightNotification } from './notification-text.js';

const flightEventHandlers: FastifyPluginAsync = async (app) => {
  app.gatewayEvents.subscribe(flightStatusChanged, async (scope, flight) => {
    const { transaction, now } = scope;
    await app.publicData.invalidateOnAllReplicas(transaction, listFlights);
    const followers = await updateFollowers(transaction, flight, now);
    const text = formatFlightNotification(flight);
    const recordId = `${flight.direction}:${flight.number}`;
    await notifySubscribers(scope, followers, { ...text, kind: 'flight', recordId });
  });
};

export default flightEventHandlers;
