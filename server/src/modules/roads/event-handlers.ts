import type { FastifyPluginAsync } from 'fastify';
import type { LocalizedText } from '../../schemas/common.js';
import {
  notifySubscribers,
  type NotificationContent,
} from '../notifications/create-notifications.js';
import { listRecipients } from '../push/tokens.js';
import { accidentReported, listAccidents, type Accident } from './gateway.js';

const TITLE_BY_SEVERITY: Record<Accident['severity'], LocalizedText> = {
  minor: { ar: 'حادث مروري بسيط', en: 'Minor accident' },
  moderate: { ar: 'حادث مروري متوسط', en: 'Moderate accident' },
  major: { ar: 'حادث مروري بليغ', en: 'Major accident' },
};

function describeAccident({ id, severity, location, description }: Accident): NotificationContent {
  return {
    kind: 'accident',
    recordId: id,
    title: TITLE_BY_SEVERITY[severity],
    body: { ar: `${location.ar}: ${description.ar}`, en: `${location.en}: ${description.en}` },
  };
}

const roadEventHandlers: FastifyPluginAsync = async (app) => {
  app.gatewayEvents.subscribe(accidentReported, async (scope, accident) => {
    const { transaction, now } = scope;
    await app.publicData.invalidateOnAllReplicas(transaction, listAccidents);
    const subscribers = await listRecipients(transaction, now, (builder) =>
      builder('hasAccidentAlerts', '=', true),
    );
    await notifySubscribers(scope, subscribers, describeAccident(accident));
  });
};

export default roadEventHandlers;
