function calendarTexts(
  calendar: string,
  reminders: string,
): Record<string, string> & Record<'NSCalendarsUsageDescription' | 'NSRemindersUsageDescription', string> {
  return {
    NSCalendarsUsageDescription: calendar,
    NSCalendarsFullAccessUsageDescription: calendar,
    NSCalendarsWriteOnlyAccessUsageDescription: calendar,
    NSRemindersUsageDescription: reminders,
    NSRemindersFullAccessUsageDescription: reminders,
  };
}

/**
 * What iOS shows when it asks for a permission. Android words its own questions. Apple refuses an upload that lacks
 * the text for anything that a compiled module could ask for, so motion and reminders have one too.
 */
export const PERMISSION_TEXTS = {
  ro: {
    ...calendarTexts(
      'Folosim calendarul doar ca să adăugăm o vizită, când cereți acest lucru.',
      'Aplicația adaugă vizite în calendar. Nu citește și nu modifică mementourile dvs.',
    ),
    NSLocationWhenInUseUsageDescription:
      'Folosim locația ca să găsim meșterii din apropiere și să marcăm locul lucrării.',
    NSMotionUsageDescription:
      'Aplicația folosește doar locația, ca să găsească meșterii din apropiere. Nu citește activitatea dvs. fizică.',
    NSCameraUsageDescription: 'Folosim camera ca să puteți fotografia defecțiunea sau lucrările dvs.',
    NSPhotoLibraryUsageDescription:
      'Folosim doar fotografiile pe care le alegeți pentru o cerere sau pentru profil.',
  },
  en: {
    ...calendarTexts(
      'We use the calendar only to add a visit when you ask for it.',
      'The app adds visits to the calendar. It does not read or change your reminders.',
    ),
    NSLocationWhenInUseUsageDescription:
      'We use your location to find installers near you and to mark where the job is.',
    NSMotionUsageDescription:
      'The app uses only your location, to find installers near you. It does not read your physical activity.',
    NSCameraUsageDescription: 'We use the camera so that you can photograph the fault or your work.',
    NSPhotoLibraryUsageDescription: 'We use only the photos that you choose for a request or your profile.',
  },
};
