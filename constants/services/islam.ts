import type { Service } from './service';

export const ISLAM_SERVICES: Service[] = [
  {
    id: 'prayer_times',
    category: 'islam',
    agency: 'islamic_affairs',
    access: 'public',
    route: '/prayer-times',
    icon: 'schedule',
    name: { ar: 'مواقيت الصلاة', en: 'Prayer times' },
    keywords: {
      ar: 'أوقات أذان فجر ظهر عصر مغرب عشاء شروق هجري إفطار رمضان سحور إمساكية',
      en: 'salah salat namaz adhan azan fajr dhuhr asr maghrib isha sunrise hijri iftar ramadan suhoor',
    },
  },
  {
    id: 'mosques',
    category: 'islam',
    agency: null,
    access: 'public',
    route: '/places/mosque',
    icon: 'mosque',
    name: { ar: 'المساجد', en: 'Mosques' },
    keywords: { ar: 'مسجد جامع مصلى جمعة أقرب', en: 'mosque masjid musalla jumuah friday nearest' },
  },
];
