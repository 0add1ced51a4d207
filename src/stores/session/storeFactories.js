import createAdminStore from "../admin";
import createAttachmentsStore from "../attachments";
import createCacheStore from "../cache";
import createChatStore from "../chat";
import createDispatchStore from "../dispatch";
import createExportStore from "../export";
import createFormsStore from "../forms";
import createImportStore from "../import";
import createMarkedPointsStore from "../markedPoints";
import createNotificationsStore from "../notifications";
import createPermissionsStore from "../permissions";
import createPositionStore from "../position";
import createTasksStore from "../tasks";
import createTracksStore from "../tracks";
import createWorkStatusStore from "../workStatus";

/** The stores of a signed-in user, in the order in which they load. */
export default {
  permissions: createPermissionsStore,
  position: createPositionStore,
  tasks: createTasksStore,
  dispatch: createDispatchStore,
  attachments: createAttachmentsStore,
  forms: createFormsStore,
  workStatus: createWorkStatusStore,
  markedPoints: createMarkedPointsStore,
  tracks: createTracksStore,
  chat: createChatStore,
  notifications: createNotificationsStore,
  admin: createAdminStore,
  import: createImportStore,
  export: createExportStore,
  cache: createCacheStore,
};
