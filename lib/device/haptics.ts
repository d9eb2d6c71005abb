import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export const haptics = {
  choice: (): void => void selectionAsync(),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success),
};
