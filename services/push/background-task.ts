import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { pushStore } from '@/stores/push-store';
import type { Dependencies } from '../create-dependencies';

const TASK_NAME = 'fetch-push-messages';

/** The shortest interval that Android accepts. Both systems may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

async function fetchMessagesInBackground({
  sessionService,
  pushService,
}: Dependencies): Promise<void> {
  // Without the permission, messages stay queued and appear when the app opens.
  if (!(await Notifications.getPermissionsAsync()).granted) {
    return;
  }
  // A launch for this task alone renders nothing, so nothing has loaded the stored state.
  if (pushStore.getState().token === null) {
    await sessionService.restoreSession();
  }
  await pushService.fetchMessages();
}

/** The entry file must call it at module scope, since a background launch mounts no component. */
export async function registerPushBackgroundTask(dependencies: Dependencies): Promise<void> {
  TaskManager.defineTask(TASK_NAME, () =>
    fetchMessagesInBackground(dependencies).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  if ((await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available) {
    await BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  }
}
