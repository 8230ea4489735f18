// Baghdad's neighbourhoods and common destinations. The points are approximate: they only centre
// the map, on which the user then sets the pin.
import type { DestinationType } from '../api';
import type { GeoPoint } from '../helpers/geometry';

export interface Place {
  name: string;
  point: GeoPoint;
}

export const CITY_CENTER: GeoPoint = { lat: 33.315, lng: 44.385 };

export const NEIGHBOURHOODS: readonly Place[] = [
  { name: 'المنصور', point: { lat: 33.3165, lng: 44.3405 } },
  { name: 'اليرموك', point: { lat: 33.299, lng: 44.339 } },
  { name: 'الكرادة', point: { lat: 33.301, lng: 44.426 } },
  { name: 'الأعظمية', point: { lat: 33.373, lng: 44.368 } },
  { name: 'الكاظمية', point: { lat: 33.376, lng: 44.335 } },
  { name: 'زيونة', point: { lat: 33.325, lng: 44.453 } },
  { name: 'الدورة', point: { lat: 33.248, lng: 44.395 } },
  { name: 'السيدية', point: { lat: 33.254, lng: 44.351 } },
  { name: 'حي الجامعة', point: { lat: 33.319, lng: 44.313 } },
  { name: 'الشعب', point: { lat: 33.412, lng: 44.4 } },
  { name: 'شارع فلسطين', point: { lat: 33.354, lng: 44.42 } },
  { name: 'مدينة الصدر', point: { lat: 33.385, lng: 44.458 } },
  { name: 'بغداد الجديدة', point: { lat: 33.305, lng: 44.485 } },
  { name: 'الجادرية', point: { lat: 33.283, lng: 44.392 } },
  { name: 'الحارثية', point: { lat: 33.311, lng: 44.364 } },
  { name: 'القادسية', point: { lat: 33.289, lng: 44.353 } },
  { name: 'العامرية', point: { lat: 33.298, lng: 44.29 } },
  { name: 'الغزالية', point: { lat: 33.344, lng: 44.275 } },
  { name: 'الحرية', point: { lat: 33.354, lng: 44.32 } },
  { name: 'العطيفية', point: { lat: 33.347, lng: 44.357 } },
  { name: 'الوزيرية', point: { lat: 33.362, lng: 44.386 } },
  { name: 'البياع', point: { lat: 33.272, lng: 44.338 } },
  { name: 'حي الجهاد', point: { lat: 33.272, lng: 44.295 } },
  { name: 'الزعفرانية', point: { lat: 33.25, lng: 44.487 } },
  { name: 'حي العامل', point: { lat: 33.28, lng: 44.32 } },
  { name: 'حي العدل', point: { lat: 33.332, lng: 44.312 } },
  { name: 'حي الخضراء', point: { lat: 33.315, lng: 44.293 } },
  { name: 'الإسكان', point: { lat: 33.333, lng: 44.342 } },
  { name: 'الوشاش', point: { lat: 33.325, lng: 44.352 } },
  { name: 'الداودي', point: { lat: 33.315, lng: 44.328 } },
  { name: 'الشعلة', point: { lat: 33.372, lng: 44.28 } },
  { name: 'الصالحية', point: { lat: 33.326, lng: 44.391 } },
  { name: 'العلاوي', point: { lat: 33.327, lng: 44.38 } },
  { name: 'الصليخ', point: { lat: 33.392, lng: 44.372 } },
  { name: 'حي القاهرة', point: { lat: 33.382, lng: 44.389 } },
  { name: 'حي أور', point: { lat: 33.41, lng: 44.425 } },
  { name: 'البنوك', point: { lat: 33.397, lng: 44.414 } },
  { name: 'الطالبية', point: { lat: 33.383, lng: 44.421 } },
  { name: 'البلديات', point: { lat: 33.339, lng: 44.491 } },
  { name: 'الغدير', point: { lat: 33.314, lng: 44.47 } },
  { name: 'المشتل', point: { lat: 33.322, lng: 44.497 } },
  { name: 'الأمين', point: { lat: 33.31, lng: 44.513 } },
  { name: 'باب المعظم', point: { lat: 33.35, lng: 44.385 } },
  { name: 'البتاوين', point: { lat: 33.322, lng: 44.418 } },
  { name: 'الشرطة الرابعة', point: { lat: 33.245, lng: 44.315 } },
  { name: 'حي الإعلام', point: { lat: 33.255, lng: 44.335 } },
];

export const DESTINATIONS: Record<DestinationType, readonly Place[]> = {
  university: [
    { name: 'جامعة بغداد', point: { lat: 33.2735, lng: 44.38 } },
    { name: 'الجامعة المستنصرية', point: { lat: 33.367, lng: 44.403 } },
    { name: 'الجامعة التكنولوجية', point: { lat: 33.311, lng: 44.447 } },
    { name: 'جامعة النهرين', point: { lat: 33.28, lng: 44.377 } },
    { name: 'مجمع باب المعظم', point: { lat: 33.354, lng: 44.386 } },
    { name: 'الجامعة العراقية', point: { lat: 33.372, lng: 44.374 } },
    { name: 'الجامعة التقنية الوسطى', point: { lat: 33.25, lng: 44.48 } },
  ],
  school: [
    { name: 'إعدادية المتميزين', point: { lat: 33.313, lng: 44.369 } },
    { name: 'ثانوية كلية بغداد', point: { lat: 33.389, lng: 44.367 } },
    { name: 'الإعدادية المركزية', point: { lat: 33.343, lng: 44.386 } },
  ],
  work: [
    { name: 'مدينة الطب', point: { lat: 33.35, lng: 44.38 } },
    { name: 'مستشفى اليرموك', point: { lat: 33.294, lng: 44.352 } },
    { name: 'مستشفى الكندي', point: { lat: 33.345, lng: 44.412 } },
    { name: 'وزارة النفط', point: { lat: 33.343, lng: 44.431 } },
    { name: 'شارع الرشيد', point: { lat: 33.336, lng: 44.395 } },
    { name: 'مطار بغداد', point: { lat: 33.257, lng: 44.233 } },
  ],
};
