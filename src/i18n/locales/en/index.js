import accountErrors from "./accountErrors.json";
import admin from "./admin.json";
import attachmentErrors from "./attachmentErrors.json";
import attachments from "./attachments.json";
import board from "./board.json";
import chat from "./chat.json";
import common from "./common.json";
import editor from "./editor.json";
import errors from "./errors.json";
import exportData from "./export.json";
import forms from "./forms.json";
import importTasks from "./import.json";
import map from "./map.json";
import nfc from "./nfc.json";
import notifications from "./notifications.json";
import permissions from "./permissions.json";
import report from "./report.json";
import settings from "./settings.json";
import shell from "./shell.json";
import signIn from "./signIn.json";
import status from "./status.json";
import sync from "./sync.json";
import taskDetail from "./taskDetail.json";
import taskErrors from "./taskErrors.json";
import tasks from "./tasks.json";
import tracks from "./tracks.json";

export default {
  admin,
  attachments,
  board,
  chat,
  common,
  editor,
  export: exportData,
  forms,
  import: importTasks,
  map,
  nfc,
  notifications,
  permissions,
  report,
  settings,
  shell,
  signIn,
  status,
  sync,
  taskDetail,
  tasks,
  tracks,
  // Keyed by the `reason` of a DomainError or NetworkError.
  errors: { ...errors, ...accountErrors, ...attachmentErrors, ...taskErrors },
};
