import type { LocalizedText } from '@/types/api';

export type MetroLineId = 'red' | 'expo' | 'green';

export interface MetroStation {
  name: LocalizedText;
  connection?: MetroLineId | 'tram';
}

export interface MetroLine {
  id: MetroLineId;
  color: string;
  stations: MetroStation[];
}

/** The drawing's view box. */
export const METRO_MAP_SIZE = { width: 760, height: 2640 };

const RED = '#D3302F';
const GREEN = '#1E8543';

/** Bundled, so that the list works offline. After a change, run `npm run generate:metro-map`. */
export const METRO_LINES: MetroLine[] = [
  {
    id: 'red',
    color: RED,
    stations: [
      { name: { ar: 'سنتربوينت', en: 'Centrepoint' } },
      { name: { ar: 'طيران الإمارات', en: 'Emirates' } },
      { name: { ar: 'مبنى المطار 3', en: 'Airport Terminal 3' } },
      { name: { ar: 'مبنى المطار 1', en: 'Airport Terminal 1' } },
      { name: { ar: 'القرهود', en: 'Al Garhoud' } },
      { name: { ar: 'سيتي سنتر ديرة', en: 'City Centre Deira' } },
      { name: { ar: 'الرقة', en: 'Al Rigga' } },
      { name: { ar: 'الاتحاد', en: 'Union' }, connection: 'green' },
      { name: { ar: 'برجمان', en: 'BurJuman' }, connection: 'green' },
      { name: { ar: 'بنك أبوظبي التجاري', en: 'ADCB' } },
      { name: { ar: 'ماكس', en: 'Max' } },
      { name: { ar: 'المركز التجاري العالمي', en: 'World Trade Centre' } },
      { name: { ar: 'أبراج الإمارات', en: 'Emirates Towers' } },
      { name: { ar: 'المركز المالي', en: 'Financial Centre' } },
      { name: { ar: 'برج خليفة/دبي مول', en: 'Burj Khalifa/Dubai Mall' } },
      { name: { ar: 'الخليج التجاري', en: 'Business Bay' } },
      { name: { ar: 'جارمن', en: 'Garmin' } },
      { name: { ar: 'إكويتي', en: 'Equiti' } },
      { name: { ar: 'مول الإمارات', en: 'Mall of the Emirates' } },
      { name: { ar: 'إنشورانس ماركت', en: 'InsuranceMarket' } },
      { name: { ar: 'مدينة دبي للإنترنت', en: 'Dubai Internet City' } },
      { name: { ar: 'الفردان للصرافة', en: 'Al Fardan Exchange' } },
      { name: { ar: 'شوبا العقارية', en: 'Sobha Realty' }, connection: 'tram' },
      { name: { ar: 'مركز دبي للسلع المتعددة', en: 'DMCC' }, connection: 'tram' },
      { name: { ar: 'دهانات ناشونال', en: 'National Paints' }, connection: 'expo' },
      { name: { ar: 'ابن بطوطة', en: 'Ibn Battuta' } },
      { name: { ar: 'الطاقة', en: 'Energy' } },
      { name: { ar: 'دانوب', en: 'Danube' } },
      { name: { ar: 'صيدلية لايف', en: 'Life Pharmacy' } },
    ],
  },
  {
    id: 'expo',
    color: RED,
    stations: [
      { name: { ar: 'دهانات ناشونال', en: 'National Paints' }, connection: 'red' },
      { name: { ar: 'ذا جاردنز', en: 'The Gardens' } },
      { name: { ar: 'ديسكفري جاردنز', en: 'Discovery Gardens' } },
      { name: { ar: 'الفرجان', en: 'Al Furjan' } },
      { name: { ar: 'عقارات جميرا للجولف', en: 'Jumeirah Golf Estates' } },
      { name: { ar: 'مجمع دبي للاستثمار', en: 'Dubai Investment Park' } },
      { name: { ar: 'إكسبو 2020', en: 'Expo 2020' } },
    ],
  },
  {
    id: 'green',
    color: GREEN,
    stations: [
      { name: { ar: 'إي آند', en: 'e&' } },
      { name: { ar: 'القصيص', en: 'Al Qusais' } },
      { name: { ar: 'المنطقة الحرة لمطار دبي', en: 'Dubai Airport Free Zone' } },
      { name: { ar: 'النهدة', en: 'Al Nahda' } },
      { name: { ar: 'الاستاد', en: 'Stadium' } },
      { name: { ar: 'القيادة', en: 'Al Qiyadah' } },
      { name: { ar: 'أبو هيل', en: 'Abu Hail' } },
      { name: { ar: 'أبو بكر الصديق', en: 'Abu Baker Al Siddique' } },
      { name: { ar: 'صلاح الدين', en: 'Salah Al Din' } },
      { name: { ar: 'الاتحاد', en: 'Union' }, connection: 'red' },
      { name: { ar: 'بني ياس', en: 'Baniyas Square' } },
      { name: { ar: 'سوق الذهب', en: 'Gold Souq' } },
      { name: { ar: 'الراس', en: 'Al Ras' } },
      { name: { ar: 'الغبيبة', en: 'Al Ghubaiba' } },
      { name: { ar: 'شرف دي جي', en: 'Sharaf DG' } },
      { name: { ar: 'برجمان', en: 'BurJuman' }, connection: 'red' },
      { name: { ar: 'عود ميثاء', en: 'Oud Metha' } },
      { name: { ar: 'مدينة دبي الطبية', en: 'Dubai Healthcare City' } },
      { name: { ar: 'الجداف', en: 'Al Jadaf' } },
      { name: { ar: 'الخور', en: 'Creek' } },
    ],
  },
];
