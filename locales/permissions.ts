/** What iOS shows when it asks for a permission. Android words its own questions. */
export const PERMISSION_TEXTS = {
  ro: {
    NSLocationWhenInUseUsageDescription:
      'Folosim locația ca să găsim meșterii din apropiere și să marcăm locul lucrării.',
    NSCameraUsageDescription: 'Folosim camera ca să puteți fotografia defecțiunea sau lucrările dvs.',
    NSPhotoLibraryUsageDescription:
      'Folosim doar fotografiile pe care le alegeți pentru o cerere sau pentru profil.',
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      'We use your location to find installers near you and to mark where the job is.',
    NSCameraUsageDescription: 'We use the camera so that you can photograph the fault or your work.',
    NSPhotoLibraryUsageDescription: 'We use only the photos that you choose for a request or your profile.',
  },
};
