import type { ExpoConfig } from 'expo/config';

/** Texts that the system shows, in the phone's language: the app's name and permission prompts. */
export const ENGLISH_TEXTS = {
  appName: 'Liwan',
  location:
    'Liwan uses your location to find nearby places, plan journeys, show the speed limit and mark where a violation happened.',
  camera: 'Liwan uses the camera to take a photo for your feedback, report or request.',
  photos: 'Liwan attaches the photo that you choose to your feedback, report or request.',
  calendar:
    'Liwan adds vaccination dates and city events to your calendar, and checks that they are not there already.',
  reminders: 'Liwan does not read or change your reminders.',
  faceId: 'Liwan uses Face ID to unlock the app.',
};

const ARABIC_TEXTS: typeof ENGLISH_TEXTS = {
  appName: 'ليوان',
  location:
    'يستخدم ليوان موقعك للعثور على الأماكن القريبة وتخطيط الرحلات وعرض حد السرعة وتحديد مكان المخالفة.',
  camera: 'يستخدم ليوان الكاميرا لالتقاط صورة ترفقها بملاحظتك أو بلاغك أو طلبك.',
  photos: 'يرفق ليوان الصورة التي تختارها بملاحظتك أو بلاغك أو طلبك.',
  calendar: 'يضيف ليوان مواعيد التطعيم وفعاليات المدينة إلى تقويمك، ويتحقق من أنها لم تُضف من قبل.',
  reminders: 'لا يقرأ ليوان تذكيراتك ولا يعدّلها.',
  faceId: 'يستخدم ليوان بصمة الوجه لفتح قفل التطبيق.',
};

function createNativeStrings(texts: typeof ENGLISH_TEXTS): Record<'ios' | 'android', object> {
  return {
    android: { app_name: texts.appName },
    ios: {
      CFBundleDisplayName: texts.appName,
      NSLocationWhenInUseUsageDescription: texts.location,
      NSCameraUsageDescription: texts.camera,
      NSPhotoLibraryUsageDescription: texts.photos,
      NSCalendarsUsageDescription: texts.calendar,
      NSCalendarsFullAccessUsageDescription: texts.calendar,
      NSRemindersUsageDescription: texts.reminders,
      NSRemindersFullAccessUsageDescription: texts.reminders,
      NSFaceIDUsageDescription: texts.faceId,
    },
  };
}

export const NATIVE_LOCALES: ExpoConfig['locales'] = {
  en: createNativeStrings(ENGLISH_TEXTS),
  ar: createNativeStrings(ARABIC_TEXTS),
};
