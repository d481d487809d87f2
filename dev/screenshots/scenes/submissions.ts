import path from 'node:path';
import {
  fillField,
  NATIONAL,
  pressButton,
  RESIDENT,
  type Scene,
  type SceneContext,
} from '../scene';

const PHOTO_PATH = path.join(__dirname, '../../../assets/images/icon.png');
const COMPLAINT = {
  ar: 'إنارة الممشى أمام الحديقة معطلة منذ أسبوع.',
  en: 'The lights on the path by the park have been out for a week.',
};

async function fillComplaint({ page, t, language }: SceneContext): Promise<void> {
  await page.getByLabel(t('feedback.agency'), { exact: true }).selectOption('municipality');
  await page.getByRole('radio', { name: t('feedback.types.complaint') }).click();
  await fillField(page, t('feedback.text'), COMPLAINT[language]);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('photos.library'));
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByText(t('photos.remove')).waitFor();
}

const scenes: Scene[] = [
  { name: 'feedback-list', route: '/feedback', user: RESIDENT },
  { name: 'feedback-form', route: '/feedback/new', user: RESIDENT, interact: fillComplaint },
  {
    name: 'feedback-ticket',
    route: '/feedback/new',
    user: (backend) => backend.signIn(),
    async interact(context) {
      const { page, t } = context;
      await fillComplaint(context);
      await pressButton(page, t('submissions.submit'));
      await page.getByText(t('feedback.number')).waitFor();
    },
  },
  {
    name: 'feedback-draft',
    route: '/feedback/new',
    user: RESIDENT,
    async interact(context) {
      await fillComplaint(context);
      await context.page.reload();
      await pressButton(context.page, context.t('submissions.discard'));
    },
  },
  { name: 'violations-empty', route: '/violations', user: NATIONAL },
  { name: 'violations-form', route: '/violations/new', user: RESIDENT },
  {
    name: 'violations-report',
    route: '/violations',
    user: RESIDENT,
    interact: ({ page, t }) => pressButton(page, t('violations.categories.illegal_parking')),
  },
  { name: 'maintenance-list', route: '/maintenance', user: NATIONAL },
  {
    name: 'maintenance-incomplete',
    route: '/maintenance/new',
    user: NATIONAL,
    interact: ({ page, t }) => pressButton(page, t('submissions.submit')),
  },
];

export default scenes;
