import type { FastifyPluginAsync } from 'fastify';
import type { LocalizedText } from '../../schemas/common.js';
import { isolateLeftToRight } from '../../utils/message-text.js';
import {
  createNotifications,
  type NotificationText,
} from '../notifications/create-notifications.js';
import { visaApplicationStatusChanged } from './gateway.js';
import type { VisaApplicationStatus } from './schemas.js';

const STATUS_TEXTS: Record<VisaApplicationStatus, LocalizedText> = {
  submitted: { ar: 'تم تقديمه', en: 'was submitted' },
  under_review: { ar: 'قيد المراجعة', en: 'is under review' },
  documents_required: { ar: 'يحتاج إلى مستندات إضافية', en: 'needs more documents' },
  approved: { ar: 'تمت الموافقة عليه', en: 'was approved' },
  issued: { ar: 'اكتمل وصدرت وثيقته', en: 'is complete, and its document was issued' },
  rejected: { ar: 'لم تتم الموافقة عليه', en: 'was not approved' },
};

function formatVisaNotification(number: string, status: VisaApplicationStatus): NotificationText {
  return {
    title: { ar: 'تحديث بشأن طلب تتابعه', en: 'Update on an application you track' },
    body: {
      ar: `طلب التأشيرة ${isolateLeftToRight(number)} ${STATUS_TEXTS[status].ar}.`,
      en: `Visa application ${number} ${STATUS_TEXTS[status].en}.`,
    },
  };
}

const visaEventHandlers: FastifyPluginAsync = async (app) => {
  app.gatewayEvents.subscribe(visaApplicationStatusChanged, async (scope, { number, status }) => {
    const trackers = await scope.transaction
      .selectFrom('trackedVisaApplications')
      .select('userId')
      .where('number', '=', number)
      .execute();
    const notification = { ...formatVisaNotification(number, status), recordId: number };
    await createNotifications(
      scope,
      trackers.map(({ userId }) => ({ ...notification, userId, kind: 'visa_application' })),
    );
  });
};

export default visaEventHandlers;
